import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useViewpoint } from '../../context/PanoramaContext';
import { useSettings } from '../../context/SettingsContext';
import {
  formatCoordinates,
  formatDistance,
  formatHeight,
} from '../../lib/format';
import { bearingDeg, distanceM } from '../../lib/geodesy/earth';
import type { Place } from '../../lib/place';
import { themed } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface PlaceFiguresProps {
  place: Place;
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Distance and bearing are from the viewpoint. */
export function PlaceFigures({ place }: PlaceFiguresProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['tours', 'view']);
  const { units, language } = useSettings().settings;
  const viewpoint = useViewpoint() ?? place;
  const bearing = bearingDeg(viewpoint, place);
  const point = COMPASS_POINTS[Math.round(bearing / 45) % 8];
  const figures = [
    [
      'elevation',
      place.elevationM === null
        ? null
        : formatHeight(place.elevationM, units, language),
    ],
    ['distance', formatDistance(distanceM(viewpoint, place), units, language)],
    [
      'bearing',
      t('place.degrees', {
        degrees: Math.round(bearing) % 360,
        point: t(`view:compass.${point}`),
      }),
    ],
    ['coordinates', formatCoordinates(place, language)],
  ] as const;
  return (
    <View style={styles.figures}>
      {figures.map(
        ([name, value]) =>
          value !== null && (
            <View
              key={name}
              accessible
              testID={`place-${name}`}
              style={styles.figure}
            >
              <AppText variant="small" tone="secondary">
                {t(`place.${name}`)}
              </AppText>
              <AppText variant="heading">{value}</AppText>
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.l,
    rowGap: space.s,
    padding: space.gutter,
    marginBottom: space.gutter,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
}));
