export interface Haptics {
  /** One firm knock, as of a stamp or a shutter. */
  knock: () => void;
  success: () => void;
  warning: () => void;
}
