import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { useTours } from '../../context/ToursContext';
import { formatDistance } from '../../lib/format';
import { trailTitle } from '../../lib/trails/network';
import type { Route } from '../../lib/trails/route';
import { ListRow } from '../common/ListRow';
import { GradeSwatch } from './GradeSwatch';

interface RouteSegmentsProps {
  route: Route;
}

/** The paths that a route follows. A tap flies from there to the route's end. */
export function RouteSegments({ route }: RouteSegmentsProps): ReactElement {
  const { t } = useTranslation('trails');
  const { units, language } = useSettings().settings;
  const tours = useTours();
  return (
    <ScrollView nestedScrollEnabled persistentScrollbar style={styles.list}>
      {route.segments.map(segment => {
        const { grade, isRoad, distanceM, firstPoint } = segment;
        const name =
          trailTitle(segment) || t(isRoad ? 'unnamedRoad' : 'unnamedPath');
        return (
          <ListRow
            key={firstPoint}
            testID="route-segment"
            title={name}
            detail={t('segment', {
              grade: t(`grade.${grade}`),
              distance: formatDistance(distanceM, units, language),
            })}
            trailing={<GradeSwatch grade={grade} />}
            onPress={() =>
              tours.play({ name, segments: [route.points.slice(firstPoint)] })
            }
          />
        );
      })}
    </ScrollView>
  );
}

// Two rows and part of a third, which shows that it scrolls.
const styles = StyleSheet.create({ list: { maxHeight: 156 } });
