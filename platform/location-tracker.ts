export interface Position {
  lat: number;
  lon: number;
  measuredAt: number;
}

export interface LocationTracker {
  /** Reports the last known position, then each new one. Resolves to the function that stops it. */
  watchPosition(listener: (position: Position) => void): Promise<() => void>;
}
