/** Has the phone wake the app now and then to look for notices. Both calls are safe to repeat. */
export interface BackgroundCheck {
  start: () => Promise<void>;
  stop: () => Promise<void>;
}
