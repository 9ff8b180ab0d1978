import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { PillButton } from '../common/PillButton';

interface RecentSearchesProps {
  searches: string[];
  onRepeat(search: string): void;
  onClear(): void;
}

export function RecentSearches({
  searches,
  onRepeat,
  onClear,
}: RecentSearchesProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <>
      {searches.length === 0 ? (
        <AppText
          testID="search-start"
          variant="note"
          tone="secondary"
          style={styles.hint}
        >
          {t('start')}
        </AppText>
      ) : (
        <View style={styles.heading}>
          <AppText
            role="heading"
            variant="label"
            tone="secondary"
            style={styles.title}
          >
            {t('recent.title')}
          </AppText>
          <PillButton
            testID="clear-recent-searches"
            kind="quiet"
            label={t('recent.clear')}
            spokenLabel={t('recent.clearSpoken')}
            onPress={onClear}
          />
        </View>
      )}
      {searches.map(search => (
        <ListRow
          key={search}
          testID="recent-search"
          icon={Clock}
          title={search}
          onPress={() => onRepeat(search)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.m,
  },
  title: { flex: 1 },
  hint: { padding: space.m },
});
