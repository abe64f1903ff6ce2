import { addAsset, listVisibleAssets, requireVisibleAsset } from "../assets";
import { createPermissionMethods } from "../permission-methods";
import { createNativeError, IS_IOS, phone, readFileUri } from "../phone";

export const AssetField = { MEDIA_TYPE: "mediaType", CREATION_TIME: "creationTime" };
export const MediaType = { IMAGE: "image" };
export const MediaSubtype = { LIVE_PHOTO: "livePhoto" };

export const { getPermission: getPermissionsAsync, requestPermission: requestPermissionsAsync } =
  createPermissionMethods("photoLibrary");

export function addListener(listener) {
  phone.libraryListeners.add(listener);
  return { remove: () => phone.libraryListeners.delete(listener) };
}

/** As on iOS, the user chooses after the promise has resolved. */
export async function presentPermissionsPicker() {
  setTimeout(() => phone.libraryListeners.forEach((listener) => listener({ hasIncrementalChanges: false })));
}

/** It throws synchronously, although the methods that call it return promises. */
function assertIos() {
  if (!IS_IOS) {
    throw createNativeError("ERR_UNAVAILABLE");
  }
}

export class Asset {
  constructor(id) {
    this.id = id;
  }

  static async create(uri) {
    if (!(await getPermissionsAsync()).granted) {
      throw createNativeError("ERR_FAILED_TO_GRANT_PERMISSIONS");
    }
    const encodedName = uri.split("/").at(-1);
    // The pattern is MimeTypeMap.getFileExtensionFromUrl's. MediaStore keeps a file of no known type out of DCIM.
    if (!IS_IOS && !/^[\w.()%-]+$/.test(encodedName)) {
      throw new Error(`${encodedName} has no MIME type`);
    }
    return new Asset(await addAsset(decodeURIComponent(encodedName), readFileUri(uri), { isCreatedByApp: true }));
  }

  static async delete(assets) {
    await phone.host.systemUi.confirmDeletion(assets.length);
    if (phone.controls.getState().deletePromptMode === "refuse") {
      throw createNativeError(IS_IOS ? "ERR_UNEXPECTED" : "ERR_PERMISSIONS");
    }
    assets.forEach(({ id }) => phone.assets.delete(id));
  }

  async getFilename() {
    return requireVisibleAsset(this.id).fileName;
  }

  async getModificationTime() {
    const asset = IS_IOS ? requireVisibleAsset(this.id) : listVisibleAssets().find(({ id }) => id === this.id);
    return asset?.modifiedAt ?? null;
  }

  async getUri() {
    return requireVisibleAsset(this.id).uri;
  }

  getIsInCloud() {
    assertIos();
    return Promise.resolve(requireVisibleAsset(this.id).isCloudOnly ?? false);
  }

  getMediaSubtypes() {
    assertIos();
    return Promise.resolve(requireVisibleAsset(this.id).isLivePhoto ? [MediaSubtype.LIVE_PHOTO] : []);
  }
}

export class Query {
  predicates = [];

  addPredicate(predicate) {
    this.predicates.push(predicate);
    return this;
  }

  eq = (field, value) => this.addPredicate((metadata) => metadata[field] === value);
  gte = (field, value) => this.addPredicate((metadata) => metadata[field] >= value);
  lte = (field, value) => this.addPredicate((metadata) => metadata[field] <= value);

  async exeForMetadata() {
    return listVisibleAssets()
      .map(({ id, width, height, createdAt }) => ({ id, width, height, mediaType: "image", creationTime: createdAt }))
      .filter((metadata) => this.predicates.every((predicate) => predicate(metadata)));
  }
}
