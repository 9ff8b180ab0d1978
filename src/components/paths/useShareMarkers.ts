import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { shareFile } from '../../device/shareFile';
import { GPX_MIME_TYPE, writeGpx } from '../../lib/gpx/writeGpx';
import type { Marker } from '../../lib/records';

/** Never fails: the user is told. */
export function useShareMarkers(): (markers: Marker[]) => Promise<void> {
  const { t } = useTranslation('paths');
  const toast = useToast();
  return async markers => {
    try {
      await shareFile({
        name: markers.length === 1 ? 'marker.gpx' : 'markers.gpx',
        mimeType: GPX_MIME_TYPE,
        text: await writeGpx(markers),
      });
    } catch {
      toast.show(t('shareFailed'));
    }
  };
}
