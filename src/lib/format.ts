import type { LatLon } from './geodesy/earth';
import { notationOf } from './notation';
import { FEET_PER_METRE, MILES_PER_KM, type Units } from './units';

/** Building a formatter costs as much as hundreds of uses. */
const formatters = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  language: string,
  decimals: number = 0,
): string {
  const key = `${language}/${decimals}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(language, {
      maximumFractionDigits: decimals,
    });
    formatters.set(key, formatter);
  }
  // Adding zero turns the −0 of a rounded −0.3 into 0.
  return formatter.format(Number(value.toFixed(decimals)) + 0);
}

function formatRoughly(value: number, language: string): string {
  return formatNumber(value, language, value < 10 ? 1 : 0);
}

/** "4,478 m" or "14,692 ft". */
export function formatHeight(
  eleM: number,
  units: Units,
  language: string,
): string {
  const { lengths } = notationOf(language);
  return units === 'metric'
    ? `${formatNumber(eleM, language)} ${lengths.m}`
    : `${formatNumber(eleM * FEET_PER_METRE, language)} ${lengths.ft}`;
}

/** "8 m", "2.4 km" or "37 km"; "26 ft", "1.5 mi" or "23 mi". */
export function formatDistance(
  lengthM: number,
  units: Units,
  language: string,
): string {
  const metric = units === 'metric';
  if (Math.round(metric ? lengthM : lengthM * FEET_PER_METRE) < 1000) {
    return formatHeight(lengthM, units, language);
  }
  const { lengths } = notationOf(language);
  const lengthKm = lengthM / 1000;
  return metric
    ? `${formatRoughly(lengthKm, language)} ${lengths.km}`
    : `${formatRoughly(lengthKm * MILES_PER_KM, language)} ${lengths.mi}`;
}

function formatDegrees(
  deg: number,
  plus: 'N' | 'E',
  minus: 'S' | 'W',
  language: string,
): string {
  const { hemispheres, hemisphereFirst } = notationOf(language);
  const digits = Math.abs(deg).toFixed(4);
  const side = hemispheres[deg < 0 && Number(digits) > 0 ? minus : plus];
  // The digits stay Western in every language, so that Search reads them back.
  const hasComma = formatNumber(0.5, language, 1).includes(',');
  const angle = `${hasComma ? digits.replace('.', ',') : digits}°`;
  return hemisphereFirst ? `${side} ${angle}` : `${angle} ${side}`;
}

/** "45.9835° N, 7.7845° E", or "45,9835° N, 7,7845° O" in German. */
export function formatCoordinates(
  { lat, lon }: LatLon,
  language: string,
): string {
  return `${formatDegrees(lat, 'N', 'S', language)}, ${formatDegrees(lon, 'E', 'W', language)}`;
}

/** "640 kB", "4.2 MB" or "18 MB": powers of 1000, as both phone systems count. */
export function formatBytes(bytes: number, language: string): string {
  const { sizes } = notationOf(language);
  if (Math.ceil(bytes / 1e3) < 1000) {
    return `${formatNumber(Math.ceil(bytes / 1e3), language)} ${sizes.kB}`;
  }
  return Math.round(bytes / 1e6) < 1000
    ? `${formatRoughly(bytes / 1e6, language)} ${sizes.MB}`
    : `${formatRoughly(bytes / 1e9, language)} ${sizes.GB}`;
}
