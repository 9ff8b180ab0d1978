import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { spokenButtonProps } from '../../device/spokenButton';
import { useWatched } from '../../hooks/useWatched';

/** The page draws the labels; these invisible twins let a screen reader find them. */
export function SpokenLabels(): ReactElement {
  const { t } = useTranslation('paths');
  const { viewer, pins, input } = usePanoramaHost();
  const places = useWatched(viewer.labels).map(({ place, spoken, box }) => ({
    id: place.id,
    ref: place.sourceRef,
    spoken,
    box,
  }));
  const markers = useWatched(pins.onScreen).map(({ id, name, box }) => ({
    id,
    ref: `marker/${id}`,
    spoken: t('spokenPin', { name }),
    box,
  }));
  const labels = [...markers, ...places];
  return (
    <>
      {labels.map(({ id, ref, spoken, box: { x, y, width, height } }) => (
        <View
          key={id}
          aria-label={spoken}
          {...spokenButtonProps(ref, () =>
            input.push({
              type: 'tap',
              at: { x: x + width / 2, y: y + height / 2 },
            }),
          )}
          style={[styles.label, { left: x, top: y, width, height }]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
