import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRouting } from '../../context/RoutingContext';
import { useWatched } from '../../hooks/useWatched';
import { FloatingCard } from '../common/FloatingCard';
import { IconButton } from '../common/IconButton';
import { RouteSegments } from './RouteSegments';
import { RouteSummary } from './RouteSummary';

/** The route that was asked for, or why there is none. */
export function RouteResult(): ReactElement | null {
  const { t } = useTranslation('trails');
  const routing = useRouting();
  const query = useWatched(routing.query);
  const [folded, setFolded] = useState(false);
  if (!query) {
    return null;
  }
  const route =
    query.outcome && 'route' in query.outcome ? query.outcome.route : null;
  return (
    <FloatingCard testID="route-result" style={styles.card}>
      <RouteSummary query={query}>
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
      </RouteSummary>
      {route && !folded && <RouteSegments route={route} />}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
});
