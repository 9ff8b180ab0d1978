import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../styles/theme';
import { HEADING_FONT, textSize } from '../../styles/tokens';

const TONES = {
  normal: 'text',
  secondary: 'textSecondary',
  accent: 'accentText',
  danger: 'dangerText',
  onPrimary: 'onPrimary',
} as const;

export type TextTone = keyof typeof TONES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  tone?: TextTone;
}

/** Twice the size is what WCAG asks for; more leaves no room for the mountains. */
export const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  tone = 'normal',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles[variant], { color: palette[TONES[tone]] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  display: {
    fontFamily: HEADING_FONT,
    fontSize: textSize.display,
    lineHeight: 36,
  },
  title: { fontFamily: HEADING_FONT, fontSize: textSize.title, lineHeight: 32 },
  heading: {
    fontFamily: HEADING_FONT,
    fontSize: textSize.body,
    lineHeight: 22,
  },
  body: { fontSize: textSize.body, lineHeight: 22 },
  label: { fontSize: textSize.label, lineHeight: 19, fontWeight: '500' },
  note: { fontSize: textSize.label, lineHeight: 19 },
  small: { fontSize: textSize.small, lineHeight: 16 },
});
