import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useGpxImport } from '../../context/GpxImportContext';
import { useSettings } from '../../context/SettingsContext';
import { useWatched } from '../../hooks/useWatched';
import { useViewOnTop } from '../../navigation/routes';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../common/FloatingCard';
import { IconButton } from '../common/IconButton';
import { ProgressLine } from '../common/ProgressLine';
import { problemText } from './wording';

/** A GPX import's progress, or why it failed until that is closed. */
export function ImportStatus(): ReactElement | null {
  const { t } = useTranslation(['paths', 'common']);
  const { language } = useSettings().settings;
  const importing = useGpxImport();
  const state = useWatched(importing.state);
  const problem =
    state.status === 'failed' ? problemText(state.problem, language) : null;

  useEffect(() => {
    if (problem) {
      AccessibilityInfo.announceForAccessibility(problem);
    }
  }, [problem]);

  if (state.status === 'working') {
    return (
      <FloatingCard>
        <ProgressLine
          percent={state.percent}
          label={t('importing')}
          testID="import-progress"
        >
          <AppText variant="label">{t('importing')}</AppText>
        </ProgressLine>
      </FloatingCard>
    );
  }
  return problem === null ? null : (
    <FloatingCard testID="import-problem" style={styles.problem}>
      <AppText role="alert" variant="label" tone="danger" style={styles.words}>
        {problem}
      </AppText>
      <IconButton
        icon={X}
        label={t('common:close')}
        testID="close-import-problem"
        onPress={importing.dismiss}
      />
    </FloatingCard>
  );
}

/** For the 3D View. The list shows its own while it is in front. */
export function ImportNotice(): ReactElement | null {
  return useViewOnTop() ? <ImportStatus /> : null;
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingEnd: 0,
  },
  words: { flex: 1, paddingVertical: space.gutter },
});
