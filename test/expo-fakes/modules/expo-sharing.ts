import { deliverFileUri } from "../phone";

export async function shareAsync(uri, { mimeType }) {
  await deliverFileUri(uri, { channel: "share", mimeType });
}
