declare module 'magvar' {
  /** Degrees east of true north. */
  export function magvar(
    lat: number,
    lon: number,
    altitudeKm: number,
    when: Date,
  ): number;
}
