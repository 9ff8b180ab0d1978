import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePanoramaHost, useViewpoint } from '../../context/PanoramaContext';
import { ToastSlot } from '../common/ToastSlot';
import { CardStack } from './CardStack';
import { EyeHeightMenu } from './EyeHeightMenu';
import { ViewpointCard } from './ViewpointCard';

/** The viewpoint's card, with its menu and the toast stacked above it. */
export function ViewpointCorner(): ReactElement {
  const { viewer, input } = usePanoramaHost();
  const viewpoint = useViewpoint();
  const [menuOpen, setMenuOpen] = useState(false);
  useEffect(() => input.onTouch(() => setMenuOpen(false)), [input]);
  return (
    <View style={styles.corner}>
      <CardStack>
        <ToastSlot />
        {viewpoint && menuOpen && (
          <EyeHeightMenu
            current={viewpoint.height}
            onChoose={height => {
              viewer.setEyeHeight(height);
              setMenuOpen(false);
            }}
          />
        )}
      </CardStack>
      {viewpoint && (
        <ViewpointCard
          viewpoint={viewpoint}
          menuOpen={menuOpen}
          onPress={() => setMenuOpen(!menuOpen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    flexShrink: 1,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
});
