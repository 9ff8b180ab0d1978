import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAreas } from '../../context/AreasContext';
import { usePanorama } from '../../context/PanoramaContext';
import { useSettings } from '../../context/SettingsContext';
import { areaCentre, nearestReadyArea } from '../../lib/downloads/areas';
import { formatDistance } from '../../lib/format';
import { distanceM, type LatLon } from '../../lib/geodesy/earth';
import { standingAt } from '../../lib/viewpoint';
import { PillButton } from '../common/PillButton';

/** An area's centre may lie in a gorge; a summit this near to it is stood on instead. */
const SUMMIT_SNAP_M = 5000;

interface NearestAreaButtonProps {
  from: LatLon;
}

/** Nothing if no area has been downloaded. */
export function NearestAreaButton({
  from,
}: NearestAreaButtonProps): ReactElement | null {
  const { t } = useTranslation('areas');
  const { units, language } = useSettings().settings;
  const panorama = usePanorama();
  const area = nearestReadyArea(useAreas(), from);
  if (!area) {
    return null;
  }
  const centre = areaCentre(area.id);
  const distance = formatDistance(distanceM(from, centre), units, language);
  return (
    <PillButton
      kind="secondary"
      testID="nearest-area"
      label={t('nearest', { distance })}
      onPress={() =>
        panorama.move({
          viewpoint: standingAt(centre, SUMMIT_SNAP_M),
          travel: 'fly',
          cause: 'choice',
        })
      }
    />
  );
}
