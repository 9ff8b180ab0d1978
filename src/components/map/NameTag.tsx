import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapName } from '../../lib/map/spreadNames';
import { themed, useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { mapInks } from './mapStyle';

const SYMBOL_PT = 8;
const PADDING_PT = 3;

/** From the tag's left edge to the middle of its symbol. */
export const NAME_TAG_INSET_PT = PADDING_PT + SYMBOL_PT / 2;

/** A name on the 2D map. It is the system's text, so every script is drawn with no glyph files. */
export function NameTag({ place, text }: MapName): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const isSummit = place.kind === 'peak';
  const color = isSummit ? mapInks(theme).summit : theme.palette.text;
  return (
    <View aria-hidden testID="map-name" style={styles.tag}>
      <View
        style={
          isSummit ? [styles.summit, { borderBottomColor: color }] : styles.dot
        }
      />
      <AppText
        variant="small"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, { color }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themed(palette => ({
  // A plate rather than a halo: it keeps the contrast over stripes and imagery.
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: PADDING_PT,
    borderRadius: 4,
    backgroundColor: `${palette.background}C0`,
  },
  summit: {
    borderLeftWidth: SYMBOL_PT / 2,
    borderRightWidth: SYMBOL_PT / 2,
    borderBottomWidth: SYMBOL_PT,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  dot: {
    width: SYMBOL_PT - 2,
    height: SYMBOL_PT - 2,
    marginHorizontal: 1,
    borderRadius: SYMBOL_PT,
    backgroundColor: palette.text,
  },
  text: { fontWeight: '500' },
}));
