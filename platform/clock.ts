export interface Clock {
  /** Milliseconds since the epoch by the device's clock, which the user can set. */
  getCurrentTime(): number;
}
