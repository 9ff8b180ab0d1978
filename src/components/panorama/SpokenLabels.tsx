import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { spokenButtonProps } from '../../device/spokenButton';
import { useWatched } from '../../hooks/useWatched';

/** The page draws the labels; these invisible twins let a screen reader find them. */
export function SpokenLabels(): ReactElement {
  const { viewer, input } = usePanoramaHost();
  const labels = useWatched(viewer.labels);
  return (
    <>
      {labels.map(({ place, spoken, box: { x, y, width, height } }) => (
        <View
          key={place.id}
          aria-label={spoken}
          {...spokenButtonProps(place.sourceRef, () =>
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
