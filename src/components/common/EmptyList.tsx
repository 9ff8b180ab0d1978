import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themed, useTheme } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { AppText } from './AppText';

interface EmptyListProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint: string;
  testID?: string;
  /** A button that does it. */
  children?: ReactNode;
}

export function EmptyList({
  icon: Icon,
  title,
  hint,
  testID,
  children,
}: EmptyListProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  return (
    <View testID={testID} style={styles.column}>
      <View style={styles.badge}>
        <Icon size={28} color={palette.accentText} />
      </View>
      <AppText role="heading" variant="heading" style={styles.centred}>
        {title}
      </AppText>
      <AppText tone="secondary" style={[styles.centred, styles.hint]}>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themed(palette => ({
  column: { alignItems: 'center', gap: space.s, padding: space.l },
  badge: {
    padding: space.m,
    marginBottom: space.s,
    borderRadius: radius.pill,
    backgroundColor: `${palette.primary}2E`,
  },
  centred: { textAlign: 'center', maxWidth: 360 },
  hint: { marginBottom: space.s },
}));
