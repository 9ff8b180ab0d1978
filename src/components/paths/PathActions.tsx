import FileUp from 'lucide-react-native/icons/file-up';
import ImageIcon from 'lucide-react-native/icons/image';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGpxImport } from '../../context/GpxImportContext';
import { useMarkers } from '../../context/PathsContext';
import { usePhotoPlacement } from '../../context/PhotoContext';
import { space } from '../../styles/tokens';
import { PillButton } from '../common/PillButton';
import { useShareMarkers } from './useShareMarkers';

export function PathActions(): ReactElement {
  const { t } = useTranslation('paths');
  const gpx = useGpxImport();
  const photo = usePhotoPlacement();
  const markers = useMarkers();
  const share = useShareMarkers();
  return (
    <View style={styles.row}>
      <PillButton
        icon={FileUp}
        label={t('importGpx')}
        testID="import-gpx"
        onPress={gpx.choose}
        style={styles.button}
      />
      <PillButton
        kind="secondary"
        icon={ImageIcon}
        label={t('placePhoto')}
        testID="place-photo"
        onPress={() => photo.choose()}
        style={styles.button}
      />
      {markers.length > 0 && (
        <PillButton
          kind="secondary"
          icon={Share2}
          label={t('shareAll')}
          testID="share-markers"
          onPress={() => share(markers)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
});
