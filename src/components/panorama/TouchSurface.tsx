import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { listenToWheelAndKeys } from '../../device/desktopInput';
import { useViewBusy } from '../../hooks/useViewBusy';
import { useViewGestures } from '../../hooks/useViewGestures';
import { useViewOnTop } from '../../navigation/routes';
import { SpokenLabels } from './SpokenLabels';

/** The clear sheet over the picture, which takes its touches and speaks for it. */
export function TouchSurface(): ReactElement {
  const { t } = useTranslation('view');
  const { input } = usePanoramaHost();
  const gesture = useViewGestures(input);
  const busy = useViewBusy();
  const onTop = useViewOnTop();
  const surface = useRef<ComponentRef<typeof View>>(null);

  useEffect(
    () =>
      onTop
        ? listenToWheelAndKeys(surface.current, step => input.push(step))
        : undefined,
    [input, onTop],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        testID="panorama"
        role="group"
        aria-label={t('panorama')}
        aria-busy={busy}
        collapsable={false}
        style={styles.surface}
      >
        <SpokenLabels />
      </View>
    </GestureDetector>
  );
}

// The picture is never mirrored for right-to-left readers, so neither are its labels.
const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', direction: 'ltr' },
});
