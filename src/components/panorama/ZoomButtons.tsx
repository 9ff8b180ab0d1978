import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { floatingSurface, themed } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { KeepClear } from './KeepClear';

interface ZoomButtonsProps {
  sideBySide: boolean;
}

const ZOOM_STEP = 1.6;

export function ZoomButtons({ sideBySide }: ZoomButtonsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('view');
  const { input } = usePanoramaHost();
  const zoomBy = (factor: number): void =>
    input.push({ type: 'zoomBy', factor, at: null });
  return (
    <KeepClear style={[styles.pair, sideBySide && styles.row]}>
      <IconButton
        icon={Plus}
        label={t('zoomIn')}
        testID="zoom-in"
        onPress={() => zoomBy(ZOOM_STEP)}
      />
      <View style={sideBySide ? styles.upright : styles.level} />
      <IconButton
        icon={Minus}
        label={t('zoomOut')}
        testID="zoom-out"
        onPress={() => zoomBy(1 / ZOOM_STEP)}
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
