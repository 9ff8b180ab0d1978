import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewOnTop } from '../../navigation/routes';
import { useLandscape } from './ControlLayout';

/** White status icons over a faint shade, which keeps them readable against snow. */
export function SkyStatusBar(): ReactElement {
  const { top } = useSafeAreaInsets();
  const landscape = useLandscape();
  const onTop = useViewOnTop();
  return (
    <View style={[styles.shade, { height: top * 1.5 }]}>
      {onTop && <StatusBar barStyle="light-content" hidden={landscape} />}
    </View>
  );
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
