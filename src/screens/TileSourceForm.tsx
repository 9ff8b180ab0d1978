import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { PillButton } from '../components/common/PillButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { GroupColumn } from '../components/common/SettingsGroup';
import { TextField } from '../components/common/TextField';
import { useSelectSource } from '../components/imagery/useSelectSource';
import { useAreaServices } from '../context/AreasContext';
import { useToast } from '../context/ToastContext';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import {
  checkDraft,
  MAX_NAME_CHARS,
  MAX_TEMPLATE_CHARS,
} from '../lib/imagery/template';
import { space } from '../styles/tokens';

const EXAMPLE_TEMPLATE = 'https://example.org/{z}/{x}/{y}.png';

/** Adds a custom imagery source, and selects it. */
export function TileSourceForm(): ReactElement {
  const { t } = useTranslation('imagery');
  const { sources } = useAreaServices().imagery;
  const select = useSelectSource();
  const toast = useToast();
  const [name, setName] = useState('');
  const [urlTemplate, setUrlTemplate] = useState('');
  const [stage, setStage] = useState<'typing' | 'correcting' | 'saving'>(
    'typing',
  );
  const checked = checkDraft({ name, urlTemplate });
  const problems =
    stage === 'correcting' && 'problems' in checked ? checked.problems : {};

  const close = useLeaveGuard(name + urlTemplate !== '', {
    title: t('form.discardQuestion'),
    message: t('form.discardConsequence'),
    confirmLabel: t('form.discard'),
  });

  async function save(): Promise<void> {
    if (stage === 'saving') {
      return;
    }
    if ('problems' in checked) {
      return setStage('correcting');
    }
    setStage('saving');
    try {
      select(await sources.add(checked.draft));
      close();
    } catch {
      toast.show(t('form.notSaved'));
      setStage('correcting');
    }
  }

  return (
    <ScreenFrame title={t('form.title')} testID="source-form">
      <GroupColumn>
        <TextField
          label={t('form.name')}
          value={name}
          onChangeText={setName}
          error={
            problems.name &&
            t(`form.problem.${problems.name}`, { limit: MAX_NAME_CHARS })
          }
          autoFocus
          testID="source-name"
        />
        <View style={styles.field}>
          <TextField
            label={t('form.template')}
            value={urlTemplate}
            onChangeText={setUrlTemplate}
            error={
              problems.urlTemplate &&
              t(`form.problem.${problems.urlTemplate}`, {
                limit: MAX_TEMPLATE_CHARS,
              })
            }
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={save}
            testID="source-template"
          />
          <AppText variant="note" tone="secondary">
            {t('form.templateHint', { example: EXAMPLE_TEMPLATE })}
          </AppText>
        </View>
        <PillButton
          label={t('form.save')}
          onPress={save}
          disabled={stage === 'saving'}
          testID="save-source"
        />
      </GroupColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ field: { gap: space.s } });
