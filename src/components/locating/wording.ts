import type { TFunction } from 'i18next';
import { formatDistance } from '../../lib/format';
import type { Status } from '../../lib/locating/status';
import { displayName } from '../../lib/names/displayName';
import type { Units } from '../../lib/units';

type Translate = TFunction<'locating'>;

export function ageText(t: Translate, ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return t('age.seconds', { count: Math.floor(ageMs / 1000) });
  }
  if (hours < 1) {
    return t('age.minutes', { count: minutes });
  }
  return hours < 48
    ? t('age.hours', { count: hours })
    : t('age.days', { count: Math.floor(hours / 24) });
}

export function statusText(
  t: Translate,
  status: Status,
  { units, language }: { units: Units; language: string },
): string {
  const length = (lengthM: number): string =>
    formatDistance(lengthM, units, language);
  switch (status.kind) {
    case 'located': {
      const accuracy = length(status.accuracyM);
      if (status.inAir) {
        return t('status.inAir', { accuracy });
      }
      return status.summit
        ? t('status.onSummit', {
            summit: displayName(status.summit, language),
            accuracy,
          })
        : t('status.located', { accuracy });
    }
    case 'poor':
    case 'approximate':
      return t(`status.${status.kind}`, { accuracy: length(status.accuracyM) });
    case 'lost':
    case 'approximateOld':
    case 'lastKnown':
      return t(`status.${status.kind}`, { age: ageText(t, status.ageMs) });
    case 'estimated':
      return t(`status.${status.source}`);
    case 'away':
      return status.distanceM === null
        ? t('status.away')
        : t('status.awayBy', { distance: length(status.distanceM) });
    default:
      return t(`status.${status.kind}`);
  }
}
