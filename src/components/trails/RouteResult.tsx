import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRouting } from '../../context/RoutingContext';
import { useTourGuide } from '../../context/ToursContext';
import { useWatched } from '../../hooks/useWatched';
import { space } from '../../styles/tokens';
import { FloatingCard } from '../common/FloatingCard';
import { IconButton } from '../common/IconButton';
import { RouteSegments } from './RouteSegments';
import { RouteSummary } from './RouteSummary';

/** The route that was asked for, or why there is none. It makes way while a tour is flown. */
export function RouteResult(): ReactElement | null {
  const { t } = useTranslation('trails');
  const routing = useRouting();
  const query = useWatched(routing.query);
  const ride = useWatched(useTourGuide().ride);
  const [folded, setFolded] = useState(false);
  if (!query || ride?.kind === 'tour') {
    return null;
  }
  const route =
    query.outcome && 'route' in query.outcome ? query.outcome.route : null;
  return (
    <FloatingCard testID="route-result" style={styles.card}>
      <View style={styles.head}>
        <RouteSummary query={query} />
        <View style={styles.buttons}>
          {route && (
            <IconButton
              icon={folded ? ChevronDown : ChevronUp}
              label={t(folded ? 'showSegments' : 'hideSegments')}
              testID="route-fold"
              onPress={() => setFolded(!folded)}
            />
          )}
          <IconButton
            icon={X}
            label={t('closeRoute')}
            testID="route-close"
            onPress={routing.clear}
          />
        </View>
      </View>
      {route && !folded && <RouteSegments route={route} />}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  head: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.m,
  },
  buttons: { flexDirection: 'row' },
});
