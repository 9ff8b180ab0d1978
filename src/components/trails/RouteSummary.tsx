import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import type { RouteQuery } from '../../host/routing';
import { formatDistance, formatHeight } from '../../lib/format';
import { distanceM } from '../../lib/geodesy/earth';
import { LONGEST_SPAN_M, TRAIL_REACH_M } from '../../lib/trails/route';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface RouteSummaryProps {
  query: RouteQuery;
  /** Buttons, beside the headline. */
  children: ReactNode;
}

/** A gap between a route's end and the place asked for is named from this size. */
const NOTABLE_GAP_M = 60;

/** The headline, then the notes under it. */
function useSummary({ start, from, to, outcome }: RouteQuery): string[] {
  const { t } = useTranslation('trails');
  const { units, language } = useSettings().settings;
  const length = (metres: number): string =>
    formatDistance(metres, units, language);
  const origin = t(`start.${start}`);
  if (!outcome) {
    return [t('finding'), origin];
  }
  if ('cause' in outcome) {
    const limits = {
      reach: length(TRAIL_REACH_M),
      limit: length(LONGEST_SPAN_M),
    };
    return [t('noPath'), origin, t(`cause.${outcome.cause}`, limits)];
  }
  const { points, distanceM: lengthM, ascentM } = outcome.route;
  const gaps = [
    ['startsAway', distanceM(from, points[0])],
    ['endsShort', distanceM(to, points[points.length - 1])],
  ] as const;
  return [
    t('figures', {
      distance: length(lengthM),
      ascent: formatHeight(ascentM, units, language),
    }),
    origin,
    ...gaps
      .filter(([, gapM]) => gapM >= NOTABLE_GAP_M)
      .map(([key, gapM]) => t(key, { distance: length(gapM) })),
  ];
}

export function RouteSummary({
  query,
  children,
}: RouteSummaryProps): ReactElement {
  const [headline, ...notes] = useSummary(query);
  return (
    <View testID="route-summary" aria-live="polite" style={styles.summary}>
      <View style={styles.head}>
        <AppText variant="heading" role="heading" style={styles.headline}>
          {headline}
        </AppText>
        {children}
      </View>
      {notes.map(note => (
        <AppText
          key={note}
          variant="small"
          tone="secondary"
          style={styles.note}
        >
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingStart: space.m, paddingBottom: space.s },
  head: { flexDirection: 'row', alignItems: 'center' },
  headline: { flex: 1, paddingVertical: space.s / 2 },
  note: { paddingEnd: space.m },
});
