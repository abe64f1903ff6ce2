import { requireVisibleAsset } from "../assets";
import { phone, readFileUri, writeUniqueFile } from "../phone";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

/** Like a native shared object, it throws when it is used after release(). */
function createSharedObject(members) {
  const { proxy, revoke } = Proxy.revocable({ ...members, release }, {});
  function release() {
    phone.unreleasedObjectCount--;
    revoke();
  }
  phone.unreleasedObjectCount++;
  return proxy;
}

async function renderImage(uri, target) {
  const { measureImage, transcodeImage } = phone.host.imageCodec;
  const source = readFileUri(uri.startsWith("file:") ? uri : requireVisibleAsset(uri).uri);
  return createSharedObject({
    ...(target ?? (await measureImage(source))),
    async saveAsync({ format, compress }) {
      const { bytes, ...size } = await transcodeImage(source, { target, format, quality: compress });
      return { ...size, uri: writeUniqueFile("cache/ImageManipulator", format, bytes) };
    },
  });
}

export const ImageManipulator = {
  manipulate(uri) {
    let target = null;
    return createSharedObject({
      resize(size) {
        phone.resizeSteps.push(size);
        target = size;
      },
      renderAsync: () => renderImage(uri, target),
    });
  },
};
