/** The map that ships with the app. It is all base64, which the app passes on undecoded. */
export interface WorldMap {
  /** GeoJSON: land as polygons, and borders as lines. */
  outlines: string;
  /** Translucent PNGs by `tileName`. Open sea has none. */
  shading: Partial<Record<string, string>>;
}
