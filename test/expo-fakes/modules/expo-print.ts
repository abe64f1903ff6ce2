import { createNativeError, deliverFileUri, IS_IOS, phone, writeUniqueFile } from "../phone";

export async function printToFileAsync({ html, width = 612, height = 792 }) {
  return { uri: writeUniqueFile("cache/Print", "pdf", await phone.host.printHtml(html, { width, height })) };
}

export async function printAsync({ uri }) {
  if (phone.cancelledDialog !== "print") {
    await deliverFileUri(uri, { channel: "print" });
  } else if (IS_IOS) {
    throw createNativeError("ERR_PRINT_INCOMPLETE");
  }
}
