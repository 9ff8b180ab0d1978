import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAreaServices } from '../context/AreasContext';
import { useImageryCredit } from '../context/ImageryContext';
import { usePanoramaHost } from '../context/PanoramaContext';
import { useToast } from '../context/ToastContext';
import { shareFile } from '../device/shareFile';
import { takeSnapshot } from '../host/snapshot';

/** By the second, since another app may still be reading the one before. */
function fileName(): string {
  const digits = new Date().toISOString().slice(0, 19).replace(/[-:]/g, '');
  return `mountains-${digits}.jpg`;
}

/** Shares the 3D view as it is seen, with the credits of what it shows. */
export function useSnapshot(): () => void {
  const { t } = useTranslation('photo');
  const host = usePanoramaHost();
  const { store } = useAreaServices();
  const imageryCredit = useImageryCredit();
  const toast = useToast();
  const taking = useRef(false);

  function credits(): string {
    // Any area's chunks may be in the view.
    const all = new Set(store.areas.flatMap(area => area.credits));
    return [...all, imageryCredit].filter(Boolean).join(' · ');
  }

  async function takeAndShare(): Promise<void> {
    taking.current = true;
    const base64 = await takeSnapshot(host.link, credits()).catch(() => null);
    taking.current = false;
    if (base64 === null) {
      toast.show(t('snapshot.notTaken'));
    } else {
      await shareFile({
        name: fileName(),
        mimeType: 'image/jpeg',
        base64,
      }).catch(() => toast.show(t('snapshot.notShared')));
    }
  }

  return () => {
    if (!host.viewpoint) {
      toast.show(t('snapshot.noView'));
    } else if (!taking.current) {
      void takeAndShare();
    }
  };
}
