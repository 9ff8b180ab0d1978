import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAreas } from '../../context/AreasContext';
import { useUserPosition } from '../../context/LocatingContext';
import { useSettings } from '../../context/SettingsContext';
import { formatCoordinates } from '../../lib/format';
import { areaTitle } from '../areas/areaTitle';

/** Tells screen readers what the map draws: the user's position and the striped areas. */
export function SpokenMap(): ReactElement {
  const { t } = useTranslation('map');
  const { language } = useSettings().settings;
  const user = useUserPosition();
  const striped = useAreas().filter(area => area.status === 'ready');
  const line = (key: string, testID: string, label: string): ReactElement => (
    <View
      key={key}
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      style={styles.line}
    />
  );
  return (
    <View style={styles.lines}>
      {line('map', 'map-summary', t('spoken.map', { count: striped.length }))}
      {user &&
        line(
          'user',
          'map-user',
          t('spoken.user', { position: formatCoordinates(user, language) }),
        )}
      {striped.map(area =>
        line(
          area.id,
          'striped-area',
          t('spoken.striped', {
            area: areaTitle(t, area.id, area.name, language),
          }),
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { flex: 1 },
});
