export interface Gallery {
  /** Copies a picture file into the phone's photo library. Needs the photos permission. */
  add: (fileUri: string) => Promise<void>;
}
