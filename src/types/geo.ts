export interface Coordinates {
  lat: number;
  lon: number;
}

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** One GPS reading. A value that the receiver marks as invalid is `null`. */
export interface LocationFix extends Coordinates {
  timestampMs: number;
  speedMps: number | null;
  courseDeg: number | null;
  accuracyM: number | null;
}
