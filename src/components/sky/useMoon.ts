import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { formatNumber } from '../../lib/format';
import type { GeoPoint } from '../../lib/geodesy/earth';
import { skyStateAt, type SkyState } from '../../lib/sky/skyState';

/** The phase is the same everywhere, so any place serves until one is chosen. */
const ANY_PLACE: GeoPoint = { lat: 0, lon: 0, eleM: 0 };

/** The sky at a moment, and the moon's phase in words. */
export function useMoon(
  epochMs: number,
  eye: GeoPoint | null,
): { sky: SkyState; phase: string } {
  const { t } = useTranslation('sky');
  const { language } = useSettings().settings;
  const sky = useMemo(
    () => skyStateAt(epochMs, eye ?? ANY_PLACE),
    [epochMs, eye],
  );
  const percent = formatNumber(100 * sky.litFraction, language);
  return { sky, phase: t('moon.phase', { percent }) };
}
