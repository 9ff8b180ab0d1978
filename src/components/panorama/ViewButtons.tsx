import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_PT, space } from '../../styles/tokens';
import { PRIMARY_BUTTON_PT } from '../common/FloatingButton';
import { LocateButton } from '../locating/LocateButton';
import { SensorButton } from '../sensor/SensorButton';
import { useLandscape, useRoomy } from './ControlLayout';
import { ZoomButtons } from './ZoomButtons';

interface ViewButtonsProps {
  /** Without terrain there is nothing to zoom or point at. */
  hasView: boolean;
  /** On a short upright screen a docked card takes the zoom buttons' room. */
  docked: boolean;
}

/** The location button under the right thumb. In landscape the others stay below the skyline. */
export function ViewButtons({
  hasView,
  docked,
}: ViewButtonsProps): ReactElement {
  const landscape = useLandscape();
  const roomy = useRoomy();
  const zoomFits = landscape || roomy || !docked;
  return (
    <View style={[styles.group, landscape && styles.row]}>
      {hasView && zoomFits && (
        <View style={landscape && styles.besideLocate}>
          <ZoomButtons sideBySide={landscape} />
        </View>
      )}
      <View style={styles.group}>
        {hasView && <SensorButton />}
        <LocateButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center', gap: space.gutter, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  besideLocate: { marginBottom: (PRIMARY_BUTTON_PT - MIN_TOUCH_PT) / 2 },
});
