import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDrapedLines } from '../../context/DrapedLinesContext';
import { useWatched } from '../../hooks/useWatched';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../common/FloatingCard';
import { GradeSwatch } from './GradeSwatch';

/** The colours of the trails round the viewpoint. It is absent where there are none. */
export function TrailLegend(): ReactElement | null {
  const { t } = useTranslation('trails');
  const grades = useWatched(useDrapedLines().gradesNear);
  if (grades.length === 0) {
    return null;
  }
  const spoken = grades.map(grade => t(`grade.${grade}`)).join(', ');
  return (
    <FloatingCard
      testID="trail-legend"
      accessible
      role="img"
      aria-label={t('legend', { grades: spoken })}
      style={styles.legend}
    >
      {grades.map(grade => (
        <View key={grade} style={styles.entry}>
          <GradeSwatch grade={grade} />
          <AppText variant="small">
            {grade === 'unknown' ? t('ungradedShort') : grade}
          </AppText>
        </View>
      ))}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    padding: space.s,
    paddingBottom: 4,
    pointerEvents: 'none',
  },
  entry: { alignItems: 'center', gap: 2 },
});
