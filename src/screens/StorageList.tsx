import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { areaTitle } from '../components/areas/areaTitle';
import { AppText } from '../components/common/AppText';
import { askToConfirm } from '../components/common/askToConfirm';
import { EmptyList } from '../components/common/EmptyList';
import { PillButton } from '../components/common/PillButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { StoredArea } from '../components/storage/StoredArea';
import { useStorageUse } from '../components/storage/useStorageUse';
import { useAreas, useAreaServices } from '../context/AreasContext';
import { useNameSearch } from '../context/NameSearchContext';
import { useSettings } from '../context/SettingsContext';
import { useToast } from '../context/ToastContext';
import { formatBytes } from '../lib/format';
import type { Area } from '../lib/records';
import { useAppNavigation } from '../navigation/routes';
import { themed } from '../styles/theme';
import { radius, space } from '../styles/tokens';

export function StorageList(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const { t: tAreas } = useTranslation('areas');
  const { language } = useSettings().settings;
  const navigation = useAppNavigation();
  const toast = useToast();
  const { store, downloads } = useAreaServices();
  const { areaNames } = useNameSearch();
  const areas = useAreas();
  const use = useStorageUse();
  const counted = use === 'failed' ? null : use;
  const [isDeleting, setDeleting] = useState(false);

  async function remove(doomed: Area[], title: string): Promise<void> {
    const message = t('storage.confirmHint');
    const confirmLabel = t('storage.delete');
    if (!(await askToConfirm({ title, message, confirmLabel }))) {
      return;
    }
    setDeleting(true);
    const outcomes = await Promise.allSettled(
      doomed.map(area => downloads.remove(area.id)),
    );
    // Here too, since the user may have left the screen meanwhile.
    outcomes.push(...(await Promise.allSettled([areaNames.tidy()])));
    setDeleting(false);
    if (outcomes.some(({ status }) => status === 'rejected')) {
      toast.show(t('storage.deleteFailed'));
    }
  }

  function content(): ReactElement {
    if (store.problem) {
      return (
        <EmptyList
          testID="storage-problem"
          icon={TriangleAlert}
          title={tAreas(`savedData.${store.problem}.title`)}
          hint={tAreas(`savedData.${store.problem}.hint`)}
        />
      );
    }
    if (areas.length === 0) {
      return (
        <EmptyList
          testID="storage-empty"
          icon={HardDrive}
          title={t('storage.empty.title')}
          hint={t('storage.empty.hint')}
        >
          <PillButton
            testID="storage-find-area"
            label={t('storage.empty.action')}
            onPress={() => navigation.navigate('Search')}
          />
        </EmptyList>
      );
    }
    return (
      <>
        {areas.map(area => (
          <StoredArea
            key={area.id}
            area={area}
            freeableBytes={counted?.freeableBytes[area.id]}
            disabled={isDeleting}
            onDelete={() =>
              remove(
                [area],
                t('storage.confirmOne', {
                  area: areaTitle(t, area.id, area.name, language),
                }),
              )
            }
          />
        ))}
        <PillButton
          kind="danger"
          testID="delete-all-areas"
          label={t('storage.deleteAll')}
          disabled={isDeleting}
          style={styles.deleteAll}
          onPress={() => remove(areas, t('storage.confirmAll'))}
        />
      </>
    );
  }

  return (
    <ScreenFrame testID="storage-screen" title={t('storage.title')}>
      <ScrollView contentContainerStyle={styles.column}>
        <View accessible aria-live="polite" style={styles.total}>
          <AppText variant="label">{t('storage.used')}</AppText>
          <AppText variant="display" testID="storage-total">
            {counted ? formatBytes(counted.totalBytes, language) : '–'}
          </AppText>
          <AppText
            variant="note"
            tone={use === 'failed' ? 'danger' : 'secondary'}
          >
            {t(use === 'failed' ? 'storage.uncounted' : 'storage.usedHint')}
          </AppText>
          {!!counted?.namesBytes && (
            <AppText variant="note" tone="secondary">
              {t('storage.names', {
                size: formatBytes(counted.namesBytes, language),
              })}
            </AppText>
          )}
        </View>
        {content()}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = themed(palette => ({
  column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
  total: {
    marginHorizontal: space.m,
    marginBottom: space.s,
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  deleteAll: { alignSelf: 'center', margin: space.l },
}));
