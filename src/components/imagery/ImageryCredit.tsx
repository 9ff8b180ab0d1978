import type { ReactElement } from 'react';
import { useImageryCredit } from '../../context/ImageryContext';
import { themed } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { KeepClear } from '../panorama/KeepClear';

/** The longest credit would otherwise cover the mountains. It can be read in full in Info. */
const MAX_CREDIT_SCALE = 1.2;

/** Names the source of the imagery on the terrain, as its licence requires. */
export function ImageryCredit(): ReactElement | null {
  const styles = useStyles();
  const credit = useImageryCredit();
  return credit === null ? null : (
    <KeepClear testID="imagery-credit" style={styles.plate}>
      <AppText
        variant="small"
        maxFontSizeMultiplier={MAX_CREDIT_SCALE}
        style={styles.text}
      >
        {credit}
      </AppText>
    </KeepClear>
  );
}

const useStyles = themed(palette => ({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: space.s / 2,
    paddingHorizontal: space.s,
    paddingVertical: space.s / 4,
    borderRadius: space.s,
    backgroundColor: palette.floating,
    pointerEvents: 'none',
  },
  text: { fontSize: 11, lineHeight: 13 },
}));
