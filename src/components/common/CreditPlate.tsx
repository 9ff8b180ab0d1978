import type { ReactElement } from 'react';
import { themed } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { KeepClear } from '../panorama/KeepClear';
import { AppText } from './AppText';

interface CreditPlateProps {
  credit: string;
  testID: string;
}

/** The longest credit would otherwise cover the mountains. It can be read in full in Info. */
const MAX_CREDIT_SCALE = 1.2;

/** Small print over a picture, naming its source. */
export function CreditPlate({
  credit,
  testID,
}: CreditPlateProps): ReactElement {
  const styles = useStyles();
  return (
    <KeepClear testID={testID} style={styles.plate}>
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
    marginTop: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.s / 4,
    borderRadius: space.s,
    backgroundColor: palette.floating,
    pointerEvents: 'none',
  },
  text: { fontSize: 11, lineHeight: 13 },
}));
