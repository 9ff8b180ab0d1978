import { createContext, useContext } from 'react';
import {
  StyleSheet,
  Appearance,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { useWatched } from '../hooks/useWatched';
import { Watched } from '../lib/signals';
import { dayPalette, nightPalette, radius, type Palette } from './tokens';

export interface Theme {
  palette: Palette;
  dark: boolean;
}

const DAY: Theme = { palette: dayPalette, dark: false };
const NIGHT: Theme = { palette: nightPalette, dark: true };

export const ForceDarkContext = createContext(false);

// Read once and then followed: a browser that is asked during a change never announces it.
const systemScheme = new Watched(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) =>
  systemScheme.set(colorScheme),
);

export function useTheme(): Theme {
  const system = useWatched(systemScheme);
  return useContext(ForceDarkContext) || system === 'dark' ? NIGHT : DAY;
}

/** Makes the hook that gives a component its styles, built once for each palette. */
export function themed<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(build: (palette: Palette) => Styles): () => Styles {
  const built = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const { palette } = useTheme();
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
}

/** The look of everything that floats over the 3D view. */
export function floatingSurface(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.floating,
    borderRadius: radius.control,
    boxShadow: `0 0 0 1px ${palette.floatingEdge}, 0 1px 6px rgba(8, 20, 36, 0.2)`,
  };
}

/** How a control shows that it is pressed, or cannot be. */
export function touchFeedback(
  pressed: boolean,
  disabled: boolean = false,
): ViewStyle {
  if (disabled) {
    return { opacity: 0.45 };
  }
  return { opacity: pressed ? 0.6 : 1 };
}
