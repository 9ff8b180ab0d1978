import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { themed } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { AppText } from './AppText';

interface SettingsGroupProps {
  title?: string;
  /** A line of explanation for all of its rows. */
  hint?: string;
  /** The rows are choices, of which one is taken. */
  choice?: boolean;
  children: ReactNode;
}

const WIDEST_GROUP_PT = 640;

/** A rounded section of rows. */
export function SettingsGroup({
  title,
  hint,
  choice = false,
  children,
}: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!title && (
        <AppText
          role="heading"
          variant="heading"
          tone="accent"
          style={styles.inset}
        >
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        <View
          role={choice ? 'radiogroup' : undefined}
          aria-label={choice ? title : undefined}
          style={styles.rows}
        >
          {children}
        </View>
      </View>
      {!!hint && (
        <AppText variant="note" tone="secondary" style={styles.inset}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The scrolling column that holds a screen's groups. */
export function GroupColumn({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed(palette => ({
  column: {
    width: '100%',
    maxWidth: WIDEST_GROUP_PT,
    alignSelf: 'center',
    gap: space.l,
    padding: space.m,
    paddingTop: space.s,
  },
  group: { gap: space.s },
  inset: { paddingHorizontal: space.m },
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  // Pushes the last row's rule out of the card.
  rows: { marginBottom: -1 },
}));
