import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A faint shade, which keeps the white status icons readable against snow. */
export function SkyStatusBar(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.shade, { height: top * 1.5 }]} />;
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
    backgroundImage:
      'linear-gradient(rgba(8, 20, 36, 0.35), rgba(8, 20, 36, 0))',
  },
});
