import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface ProgressLineProps {
  percent: number;
  /** Spoken: what is in progress. */
  label: string;
  testID: string;
  /** The words above the bar. */
  children: ReactNode;
}

export function ProgressLine({
  percent,
  label,
  testID,
  children,
}: ProgressLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
    >
      {children}
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed(palette => ({
  track: {
    height: 4,
    marginTop: 4,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  done: { height: '100%', backgroundColor: palette.secondary },
}));
