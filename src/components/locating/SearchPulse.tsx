import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { themed } from '../../styles/theme';
import { radius } from '../../styles/tokens';

const BEAT_MS = 1400;
const RING_PT = 46;

/** A ring that spreads from the button's icon; with reduced motion it stands still. */
export function SearchPulse(): ReactElement {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [beat] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (reducedMotion) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.timing(beat, {
        toValue: 1,
        duration: BEAT_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: Platform.OS !== 'web',
        isInteraction: false,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [beat, reducedMotion]);

  const between = (
    from: number,
    to: number,
  ): Animated.AnimatedInterpolation<number> =>
    beat.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  return (
    <Animated.View
      testID="locate-pulse"
      style={[
        styles.ring,
        !reducedMotion && {
          opacity: between(0.7, 0),
          transform: [{ scale: between(0.3, 1.05) }],
        },
      ]}
    />
  );
}

const useStyles = themed(palette => ({
  ring: {
    position: 'absolute',
    width: RING_PT,
    height: RING_PT,
    borderRadius: radius.pill,
    backgroundColor: palette.secondary,
    opacity: 0.3,
  },
}));
