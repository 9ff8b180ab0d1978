import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { themed, touchFeedback, useTheme } from '../../styles/theme';
import { MIN_TOUCH_PT, radius, space, textSize } from '../../styles/tokens';
import { AppText } from './AppText';

interface PillButtonProps {
  label: string;
  onPress(): void;
  testID: string;
  /** Filled, outlined, text alone, or outlined in red. */
  kind?: keyof typeof INKS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Where the label alone would not tell a listener enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const INKS = {
  primary: 'onPrimary',
  secondary: 'accentText',
  quiet: 'accentText',
  danger: 'dangerText',
} as const;

export function PillButton({
  label,
  onPress,
  testID,
  kind = 'primary',
  icon: Icon,
  disabled = false,
  spokenLabel = label,
  style,
}: PillButtonProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().palette[INKS[kind]];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      testID={testID}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.pill,
        styles[kind],
        touchFeedback(pressed, disabled),
        style,
      ]}
    >
      {Icon && <Icon size={18} color={color} />}
      <AppText variant="heading" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = themed(palette => ({
  pill: {
    minHeight: MIN_TOUCH_PT,
    minWidth: MIN_TOUCH_PT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: palette.primary },
  secondary: { borderWidth: 1.5, borderColor: palette.secondary },
  quiet: {},
  danger: { borderWidth: 1.5, borderColor: palette.dangerText },
  label: { flexShrink: 1, fontSize: textSize.label, textAlign: 'center' },
}));
