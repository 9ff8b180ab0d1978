import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { themed, touchFeedback, useTheme } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { AppText } from './AppText';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** The item's own colour. */
  iconFill?: string;
  /** Without it the row is plain text. */
  onPress?(): void;
  testID?: string;
  /** Beside the row's target, so it may be a control of its own. */
  trailing?: ReactNode;
  /** At the end of the row's target, and not spoken: a tick or a chevron. */
  mark?: ReactNode;
  /** Makes the row a switch or one of several choices, not a button. */
  toggle?: { role: 'switch' | 'radio'; checked: boolean };
}

export function ListRow({
  title,
  detail,
  icon: Icon,
  iconFill,
  onPress,
  testID,
  trailing,
  mark,
  toggle,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  const content = (
    <>
      {Icon && (
        <Icon
          size={22}
          color={iconFill ? palette.text : palette.accentText}
          strokeWidth={iconFill ? 1.25 : 2}
          fill={iconFill ?? 'none'}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="note" tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {mark && (
        <View aria-hidden style={styles.mark}>
          {mark}
        </View>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role={toggle?.role ?? 'button'}
          aria-checked={toggle?.checked}
          aria-label={detail ? `${title}, ${detail}` : title}
          testID={testID}
          onPress={onPress}
          style={({ pressed }) => [styles.main, touchFeedback(pressed)]}
        >
          {content}
        </Pressable>
      ) : (
        <View testID={testID} style={styles.main}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = themed(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  texts: { flex: 1 },
  mark: { pointerEvents: 'none' },
}));
