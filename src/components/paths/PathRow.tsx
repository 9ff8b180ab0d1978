import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { usePathLibrary } from '../../context/PathsContext';
import { usePathsInView } from '../../context/PathsInViewContext';
import { useSettings } from '../../context/SettingsContext';
import { useToast } from '../../context/ToastContext';
import {
  formatCoordinates,
  formatDistance,
  formatHeight,
} from '../../lib/format';
import type { Marker, TrackSummary } from '../../lib/records';
import { useAppNavigation } from '../../navigation/routes';
import { askToConfirm } from '../common/askToConfirm';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

export type PathItem = TrackSummary | Marker;

export function isMarker(item: PathItem): item is Marker {
  return 'colour' in item;
}

interface PathRowProps {
  item: PathItem;
}

export function PathRow({ item }: PathRowProps): ReactElement {
  const { t } = useTranslation('paths');
  const { units, language } = useSettings().settings;
  const navigation = useAppNavigation();
  const library = usePathLibrary();
  const { showTrack, showMarker } = usePathsInView();
  const toast = useToast();
  const { id, name } = item;

  function show(): void {
    Keyboard.dismiss();
    navigation.popTo('View');
    if (isMarker(item)) {
      showMarker(item);
    } else {
      void showTrack(item);
    }
  }

  async function remove(): Promise<void> {
    const isSure = await askToConfirm({
      title: t('deleting.title', { name }),
      message: t('deleting.message'),
      confirmLabel: t('deleting.confirm'),
    });
    if (isSure) {
      await library
        .remove(isMarker(item) ? 'markers' : 'tracks', id)
        .catch(() => toast.show(t('deleting.failed', { name })));
    }
  }

  return (
    <ListRow
      testID="path-item"
      icon={isMarker(item) ? MapPin : Route}
      iconFill={isMarker(item) ? item.colour : undefined}
      title={name}
      detail={
        isMarker(item)
          ? formatCoordinates(item, language)
          : t('trackDetail', {
              distance: formatDistance(item.distanceM, units, language),
              ascent: formatHeight(item.ascentM, units, language),
            })
      }
      onPress={show}
      trailing={
        <View style={styles.buttons}>
          {isMarker(item) && (
            <IconButton
              icon={Pencil}
              iconSize={20}
              label={t('edit', { name })}
              testID="edit-marker"
              onPress={() =>
                navigation.navigate('MarkerForm', { markerId: id })
              }
            />
          )}
          <IconButton
            icon={Trash2}
            iconSize={20}
            label={t('delete', { name })}
            testID="delete-path"
            onPress={remove}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
