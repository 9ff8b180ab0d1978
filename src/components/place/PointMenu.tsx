import type { ReactElement } from 'react';
import { useSettings } from '../../context/SettingsContext';
import { formatCoordinates, formatHeight } from '../../lib/format';
import type { GeoPoint } from '../../lib/geodesy/earth';
import { standingAt } from '../../lib/viewpoint';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { useSpotActions } from './spotActions';

interface PointMenuProps {
  point: GeoPoint;
  onClosed(): void;
}

export function PointMenu({ point, onClosed }: PointMenuProps): ReactElement {
  const { units, language } = useSettings().settings;
  const actions = useSpotActions(
    { position: point, viewpoint: standingAt(point), orbits: true },
    onClosed,
  );
  return (
    <BottomSheet
      testID="point-menu"
      title={formatHeight(point.eleM, units, language)}
      subtitle={formatCoordinates(point, language)}
      onClosed={onClosed}
    >
      {actions.map(({ id, icon, label, onPress }) => (
        <ListRow
          key={id}
          testID={`spot-${id}`}
          icon={icon}
          title={label}
          onPress={onPress}
        />
      ))}
    </BottomSheet>
  );
}
