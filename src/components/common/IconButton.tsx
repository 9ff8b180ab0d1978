import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { touchFeedback, useTheme } from '../../styles/theme';
import { MIN_TOUCH_PT } from '../../styles/tokens';

export interface IconButtonProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  icon: LucideIcon;
  /** Spoken, since the button shows no text. */
  label: string;
  testID: string;
  iconColor?: string;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn behind the icon. */
  children?: ReactNode;
}

/** An icon with a thumb-sized target and no surface of its own. */
export function IconButton({
  icon: Icon,
  label,
  iconColor,
  iconSize = 22,
  style,
  children,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        touchFeedback(pressed, pressableProps.disabled === true),
        style,
      ]}
    >
      {children}
      <Icon size={iconSize} color={iconColor ?? palette.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_PT,
    minHeight: MIN_TOUCH_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
