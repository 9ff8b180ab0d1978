import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GRADE_COLOURS, type Grade } from '../../lib/trails/grade';
import { themed } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface GradeSwatchProps {
  grade: Grade;
}

/** A piece of line in the colour that the grade has on the terrain. */
export function GradeSwatch({ grade }: GradeSwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, { backgroundColor: GRADE_COLOURS[grade] }]} />
  );
}

const useStyles = themed(palette => ({
  swatch: {
    width: 18,
    height: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.idle,
  },
}));
