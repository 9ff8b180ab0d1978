import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useLocating } from '../../context/LocatingContext';
import { useSettings } from '../../context/SettingsContext';
import type { Status } from '../../lib/locating/status';
import {
  floatingSurface,
  themed,
  touchFeedback,
  useTheme,
} from '../../styles/theme';
import { MIN_TOUCH_PT, radius, space, type Palette } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { KeepClear } from '../panorama/KeepClear';
import { statusText } from './wording';

/** A ring, in place of a full dot, says that the view is not on a current fix. */
const DOTS: Record<Status['kind'], [keyof Palette, 'full' | 'ring']> = {
  idle: ['idle', 'ring'],
  away: ['idle', 'full'],
  searching: ['secondary', 'ring'],
  noFix: ['secondary', 'ring'],
  located: ['success', 'full'],
  poor: ['warning', 'full'],
  approximate: ['warning', 'full'],
  approximateOld: ['warning', 'ring'],
  lost: ['warning', 'ring'],
  lastKnown: ['warning', 'ring'],
  estimated: ['warning', 'ring'],
  denied: ['dangerText', 'ring'],
  blocked: ['dangerText', 'ring'],
  servicesOff: ['dangerText', 'ring'],
};

/** The pill that says how things stand. A tap resumes following, or brings the card back. */
export function LocateStatus(): ReactElement {
  const { t } = useTranslation('locating');
  const styles = useStyles();
  const { palette } = useTheme();
  const { status, send } = useLocating();
  const text = statusText(t, status, useSettings().settings);
  const [ink, shape] = DOTS[status.kind];

  // A new state or summit is spoken; a new accuracy or age would be chatter.
  const announce = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(text),
  );
  const summitId = status.kind === 'located' ? status.summit?.id : undefined;
  useEffect(() => {
    if (status.kind !== 'idle') {
      announce();
    }
  }, [status.kind, summitId]);

  return (
    <KeepClear style={styles.frame}>
      <Pressable
        role="button"
        aria-label={text}
        testID="locate-status"
        onPress={() => send({ type: 'statusTapped' })}
        style={({ pressed }) => [styles.pill, touchFeedback(pressed)]}
      >
        <View
          style={[
            styles.dot,
            { borderColor: palette[ink] },
            shape === 'full' && { backgroundColor: palette[ink] },
          ]}
        />
        <AppText variant="label" numberOfLines={2} style={styles.text}>
          {text}
        </AppText>
      </Pressable>
    </KeepClear>
  );
}

const useStyles = themed(palette => ({
  frame: { flexShrink: 1, maxWidth: '100%' },
  pill: {
    ...floatingSurface(palette),
    borderRadius: MIN_TOUCH_PT / 2,
    minHeight: MIN_TOUCH_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
  dot: { width: 10, height: 10, borderWidth: 2, borderRadius: radius.pill },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
