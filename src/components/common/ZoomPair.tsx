import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { floatingSurface, themed } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { KeepClear } from '../panorama/KeepClear';
import { IconButton } from './IconButton';

interface ZoomPairProps {
  /** The buttons' ids add `-in` and `-out`. */
  testID: string;
  sideBySide?: boolean;
  /** 1 is in and -1 is out. */
  onZoom(steps: number): void;
}

export function ZoomPair({
  testID,
  sideBySide = false,
  onZoom,
}: ZoomPairProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('view');
  return (
    <KeepClear style={[styles.pair, sideBySide && styles.row]}>
      <IconButton
        icon={Plus}
        label={t('zoomIn')}
        testID={`${testID}-in`}
        onPress={() => onZoom(1)}
      />
      <View style={sideBySide ? styles.upright : styles.level} />
      <IconButton
        icon={Minus}
        label={t('zoomOut')}
        testID={`${testID}-out`}
        onPress={() => onZoom(-1)}
      />
    </KeepClear>
  );
}

const useStyles = themed(palette => ({
  pair: floatingSurface(palette),
  row: { flexDirection: 'row-reverse' },
  level: {
    height: 1,
    marginHorizontal: space.s,
    backgroundColor: palette.border,
  },
  upright: {
    width: 1,
    marginVertical: space.s,
    backgroundColor: palette.border,
  },
}));
