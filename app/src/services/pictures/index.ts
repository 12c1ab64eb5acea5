/** Copies of the city's pictures that, unlike a cache, the system never throws away. */
export interface PictureFiles {
  /** Downloads the picture unless it is already kept. */
  keep: (url: string) => Promise<void>;
  /** Where to load the picture from: the kept copy if there is one, otherwise `url`. */
  uriOf: (url: string) => string;
  /** Removes the kept copies, the cached pictures and any unfinished AR photo. */
  clear: () => Promise<void>;
}
