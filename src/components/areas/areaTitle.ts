import type { TFunction } from 'i18next';
import { areaCentre } from '../../lib/downloads/areas';
import { formatCoordinates } from '../../lib/format';
import { nameParts } from '../../lib/names/compoundName';
import type { AreaId } from '../../lib/pack/area';

/** An area is known by its best-known place or, lacking one, by its centre. */
export function areaTitle(
  t: TFunction<'map'>,
  id: AreaId,
  name: string | null,
  language: string,
): string {
  const place = name
    ? nameParts(name)[0]
    : formatCoordinates(areaCentre(id), language);
  return t('around', { place });
}
