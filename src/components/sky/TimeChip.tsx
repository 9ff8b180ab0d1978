import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { useSensorMode } from '../../context/SensorModeContext';
import { useSettings } from '../../context/SettingsContext';
import { useToast } from '../../context/ToastContext';
import { formatOffset, formatWall } from '../../lib/sky/localTime';
import { isUp, skyStateAt } from '../../lib/sky/skyState';
import { floatingSurface, themed, touchFeedback } from '../../styles/theme';
import { MIN_TOUCH_PT, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { KeepClear } from '../panorama/KeepClear';
import { MoonGlyph } from './MoonGlyph';
import { useMoon } from './useMoon';
import { eyeOf, useLocality, useSetEpochMs } from './useViewTime';

interface HeldTimeProps {
  epochMs: number;
}

/** While a time is set, says which and shows the moon's phase. A tap turns to the moon. */
export function TimeChip(): ReactElement | null {
  const epochMs = useSetEpochMs();
  return epochMs === null ? null : <HeldTime epochMs={epochMs} />;
}

function HeldTime({ epochMs }: HeldTimeProps): ReactElement {
  const { t } = useTranslation('sky');
  const styles = useStyles();
  const host = usePanoramaHost();
  const toast = useToast();
  const { setActive: setSensorMode } = useSensorMode();
  const { language } = useSettings().settings;
  const { eye, zone } = useLocality();
  const { sky, phase } = useMoon(epochMs, eye);
  const offsetMs = zone.offsetMsAt(epochMs);
  const time = formatWall(epochMs + offsetMs, language);
  const offset = formatOffset(offsetMs);

  function turnToMoon(): void {
    const exactEye = eyeOf(host);
    if (!exactEye) {
      toast.show(t('maps.noViewpoint'));
      return;
    }
    const { moon } = skyStateAt(epochMs, exactEye);
    const up = isUp(moon, exactEye.eleM);
    setSensorMode(false);
    // A turn is no move, so following the user goes on.
    host.viewer.show(null, 'fly', {
      headingDeg: moon.bearingDeg,
      pitchDeg: up ? moon.elevationDeg : 0,
    });
    if (!up) {
      toast.show(t('moon.isDown'));
    }
  }

  return (
    <KeepClear style={styles.chip}>
      <Pressable
        role="button"
        aria-label={t('time.chipSpoken', { time, offset, moon: phase })}
        testID="time-chip"
        onPress={turnToMoon}
        style={({ pressed }) => [styles.main, touchFeedback(pressed)]}
      >
        <MoonGlyph sky={sky} />
        <View style={styles.texts}>
          <AppText variant="label">{time}</AppText>
          <AppText variant="small" tone="secondary">
            {`${offset} · ${phase}`}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon={X}
        iconSize={18}
        label={t('time.backToNow')}
        testID="back-to-now"
        onPress={() => host.time.set(null)}
      />
    </KeepClear>
  );
}

const useStyles = themed(palette => ({
  chip: {
    ...floatingSurface(palette),
    borderRadius: MIN_TOUCH_PT / 2,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  main: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingStart: space.s,
    paddingVertical: space.s / 2,
  },
  texts: { flexShrink: 1 },
}));
