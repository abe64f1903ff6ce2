import { createNativeError, deliverFileUri, phone } from "../phone";

export async function isAvailableAsync() {
  return phone.controls.getState().hasMailAccount;
}

export async function composeAsync({ subject, attachments }) {
  if (!(await isAvailableAsync())) {
    throw createNativeError("ERR_CANNOT_SEND_MAIL");
  }
  await deliverFileUri(attachments[0], { channel: "mail", subject });
  return { status: "sent" };
}
