import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themed } from '../../styles/theme';

interface MapAndPanelProps {
  map: ReactNode;
  /** Under the map, or beside it in landscape. It must scroll. */
  panel: ReactNode;
  /** Covers the panel and, in portrait, the map, which both keep their state. */
  list: ReactNode;
}

/** A split screen can be wider than high, and still too narrow for two columns. */
const MIN_WIDE_PT = 520;

export function MapAndPanel({
  map,
  panel,
  list,
}: MapAndPanelProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isWide = width > height && width >= MIN_WIDE_PT;
  const isCovered = !!list;
  return (
    <View style={[styles.fill, isWide && styles.wide]}>
      <View aria-hidden={isCovered && !isWide} style={styles.fill}>
        {map}
      </View>
      <View aria-hidden={isCovered} style={isWide ? styles.side : styles.foot}>
        {panel}
      </View>
      {isCovered && (
        <View style={[styles.list, isWide && styles.side]}>{list}</View>
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  fill: { flex: 1 },
  wide: { flexDirection: 'row-reverse' },
  foot: { maxHeight: '55%' },
  side: { width: '45%', maxWidth: 420 },
  list: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: '100%',
    backgroundColor: palette.background,
  },
}));
