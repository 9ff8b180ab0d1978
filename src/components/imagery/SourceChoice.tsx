import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAreaServices } from '../../context/AreasContext';
import { useToast } from '../../context/ToastContext';
import { useWatched } from '../../hooks/useWatched';
import type { TileSource } from '../../lib/records';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../styles/tokens';
import { askToConfirm } from '../common/askToConfirm';
import { ChoiceRow } from '../common/ChoiceRow';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { SettingsGroup } from '../common/SettingsGroup';
import { shownName, sourceDetail } from './sourceTexts';
import { useSelectSource } from './useSelectSource';

/** The imagery sources, to select, add and remove. */
export function SourceChoice(): ReactElement {
  const { t } = useTranslation('imagery');
  const { imagery } = useAreaServices();
  const sources = useWatched(imagery.sources.all);
  const select = useSelectSource();
  const navigation = useAppNavigation();
  const toast = useToast();

  async function remove({ id, name }: TileSource): Promise<void> {
    const isSure = await askToConfirm({
      title: t('remove.question', { name }),
      message: t('remove.consequence'),
      confirmLabel: t('remove.action'),
    });
    if (isSure) {
      imagery.remove(id).catch(() => toast.show(t('remove.failed', { name })));
    }
  }

  return (
    <View style={styles.choice}>
      <SettingsGroup title={t('imagery')} hint={t('imageryHint')} choice>
        <ChoiceRow
          title={t('none.name')}
          detail={t('none.detail')}
          selected={!sources.some(source => source.selected)}
          onPress={() => select(null)}
          testID="source-none"
        />
        {sources.map(source => (
          <ChoiceRow
            key={source.id}
            title={shownName(source, t)}
            detail={sourceDetail(source, t)}
            selected={source.selected}
            onPress={() => select(source.id)}
            testID={`source-${source.builtIn ? source.id : 'custom'}`}
            trailing={
              !source.builtIn && (
                <IconButton
                  icon={Trash}
                  label={t('remove.label', { name: source.name })}
                  onPress={() => remove(source)}
                  testID="remove-source"
                />
              )
            }
          />
        ))}
      </SettingsGroup>
      <PillButton
        kind="secondary"
        icon={Plus}
        label={t('form.open')}
        onPress={() => navigation.navigate('TileSourceForm')}
        testID="add-source"
      />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.m } });
