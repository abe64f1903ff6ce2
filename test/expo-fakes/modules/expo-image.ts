import { rm } from "node:fs/promises";
import { createElement } from "react";
import { getPhonePath, IS_IOS } from "../phone";

const DISK_CACHE_PATH = IS_IOS ? "cache/com.hackemist.SDImageCache/default" : "cache/image_manager_disk_cache";

export function Image(props) {
  return createElement("ExpoImage", props);
}

Image.clearMemoryCache = async () => true;
Image.clearDiskCache = () => rm(getPhonePath(DISK_CACHE_PATH), { recursive: true, force: true }).then(() => true);
