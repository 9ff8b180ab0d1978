import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNameSearch } from '../../context/NameSearchContext';
import { useWatched } from '../../hooks/useWatched';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';

/** Says when the results may lack names from downloaded areas. */
export function AreaNamesNote(): ReactElement | null {
  const { t } = useTranslation('search');
  const status = useWatched(useNameSearch().areaNames.status);
  return status === 'complete' ? null : (
    <AppText
      testID="area-names-note"
      variant="small"
      tone={status === 'failed' ? 'danger' : 'secondary'}
      style={styles.note}
    >
      {t(`areaNames.${status}`)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.m, paddingVertical: space.s / 2 },
});
