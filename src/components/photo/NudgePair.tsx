import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoPlacer } from '../../context/PhotoContext';
import { useSettings } from '../../context/SettingsContext';
import { formatNumber } from '../../lib/format';
import { NUDGE_DEG, NUDGE_SHARE, type Adjustment } from '../../lib/photo/pose';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface NudgePairProps {
  adjustment: Adjustment;
  /** In degrees; the zoom in percent. */
  value: number;
}

const ICONS: Record<Adjustment, Record<'less' | 'more', LucideIcon>> = {
  heading: { less: ArrowLeft, more: ArrowRight },
  pitch: { less: ArrowDown, more: ArrowUp },
  zoom: { less: ZoomOut, more: ZoomIn },
};

/** The two buttons of one adjustment, over its value. */
export function NudgePair({ adjustment, value }: NudgePairProps): ReactElement {
  const { t } = useTranslation('photo');
  const { language } = useSettings().settings;
  const placer = usePhotoPlacer();
  const isZoom = adjustment === 'zoom';
  const worded = (amount: number): string =>
    t(isZoom ? 'percent' : 'degrees', {
      number: formatNumber(amount, language, isZoom ? 0 : 1),
    });
  const step = worded(isZoom ? NUDGE_SHARE * 100 : NUDGE_DEG);
  return (
    <View style={styles.pair}>
      <View style={styles.buttons}>
        {(['less', 'more'] as const).map(way => (
          <IconButton
            key={way}
            icon={ICONS[adjustment][way]}
            label={t(`${adjustment}.${way}`, { step })}
            testID={`photo-${adjustment}-${way}`}
            onPress={() => placer.nudge(adjustment, way === 'more' ? 1 : -1)}
          />
        ))}
      </View>
      <AppText
        variant="small"
        tone="secondary"
        testID={`photo-${adjustment}`}
        aria-label={t(`${adjustment}.value`, { value: worded(value) })}
        style={styles.value}
      >
        {worded(value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'center' },
  value: {
    marginTop: -space.s,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
});
