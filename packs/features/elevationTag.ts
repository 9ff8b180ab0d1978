export const M_PER_FOOT = 0.3048;

/** Three digits after a comma, apostrophe or space are thousands: "14,411", "4'478". */
const THOUSANDS = /^(\d{1,2})[,'’\s](\d{3})(?!\d)/;
const HEIGHT = /^(-?\d+(?:[.,]\d+)?)\s*(ft|feet|foot|['’′])?/i;
const LEADING_HEDGE = /^(?:ca\.?|approx\.?|[~≈+])\s*/i;

/** Metres from an `ele` tag as mappers write it. Of several values, the first counts. */
export function parseElevationM(tag: string | undefined): number | null {
  const match = HEIGHT.exec(
    (tag ?? '')
      .trim()
      .replace('−', '-')
      .replace(LEADING_HEDGE, '')
      .replace(THOUSANDS, '$1$2'),
  );
  if (!match) {
    return null;
  }
  const height = Number(match[1].replace(',', '.'));
  return match[2] ? Math.round(height * M_PER_FOOT * 10) / 10 : height;
}
