import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_PT, space } from '../../styles/tokens';
import { PRIMARY_BUTTON_PT } from '../common/FloatingButton';
import { LocateButton } from '../locating/LocateButton';
import { SensorButton } from '../sensor/SensorButton';
import { useLandscape } from './ControlLayout';
import { ZoomButtons } from './ZoomButtons';

interface ViewButtonsProps {
  /** Without terrain there is nothing to zoom or point at. */
  hasView: boolean;
}

/** The location button under the right thumb. In landscape the others stay below the skyline. */
export function ViewButtons({ hasView }: ViewButtonsProps): ReactElement {
  const landscape = useLandscape();
  return (
    <View style={[styles.group, landscape && styles.row]}>
      {hasView && (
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
