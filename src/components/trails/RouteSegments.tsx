import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { useTours } from '../../context/ToursContext';
import { formatDistance } from '../../lib/format';
import { trailTitle } from '../../lib/trails/network';
import type { Route } from '../../lib/trails/route';
import { ListRow } from '../common/ListRow';
import { useRoomy } from '../panorama/ControlLayout';
import { GradeSwatch } from './GradeSwatch';

interface RouteSegmentsProps {
  route: Route;
}

/** The paths that a route follows. A tap flies from there to the route's end. */
export function RouteSegments({ route }: RouteSegmentsProps): ReactElement {
  const { t } = useTranslation('trails');
  const { units, language } = useSettings().settings;
  const tours = useTours();
  const roomy = useRoomy();
  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      style={roomy ? styles.tall : styles.short}
    >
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

// Each cuts through a row, which shows that it scrolls.
const styles = StyleSheet.create({
  tall: { maxHeight: 156 },
  short: { maxHeight: 96 },
});
