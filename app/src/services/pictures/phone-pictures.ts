import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { UnreachableError } from "@/utils/errors";
import type { PictureFiles } from ".";

// What the camera, the manipulator and the view capture leave in the cache if the app is killed during a photo. The
// rest of the cache belongs to the system and to libraries that hold it open.
const PHOTO_LEFTOVER = /^(Camera|ImageManipulator|ReactNative-snapshot-image)/;

const keptFolder = () => new Directory(Paths.document, "pictures");
const keptFile = (url: string) => new File(keptFolder(), url.slice(url.lastIndexOf("/") + 1));

export const phonePictures: PictureFiles = {
  async keep(url) {
    if (keptFile(url).exists) return;
    // A download is moved into place only once it decodes, so half a file or a Wi-Fi sign-in page is never kept.
    const download = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, download);
      (await Image.loadAsync(download.uri)).release();
    } catch (cause) {
      if (download.exists) download.delete();
      throw new UnreachableError("A picture did not arrive.", { cause });
    }
    keptFolder().create({ idempotent: true });
    await download.move(keptFile(url), { overwrite: true });
  },
  uriOf(url) {
    const file = keptFile(url);
    return file.exists ? file.uri : url;
  },
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    const leftovers = Paths.cache.list().filter(({ name }) => PHOTO_LEFTOVER.test(name));
    for (const entry of [keptFolder(), ...leftovers]) {
      if (entry.exists) entry.delete();
    }
  },
};
