import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Dimensions } from 'react-native';
import { copyPhoto } from '../device/copyPhoto';
import { onIncomingFile } from '../device/incomingFiles';
import { pickPhoto } from '../device/pickPhoto';
import { useProvided } from '../hooks/useProvided';
import { PhotoOpener } from '../host/photoOpener';
import { PhotoPlacer } from '../host/photoPlacer';
import { formatBytes } from '../lib/format';
import { MAX_FILE_BYTES } from '../lib/userFile';
import { i18n } from '../locales';
import { showView } from '../navigation/routes';
import { usePanoramaHost } from './PanoramaContext';
import { useSensorMode } from './SensorModeContext';
import { useToast } from './ToastContext';

interface PhotoParts {
  placer: PhotoPlacer;
  opener: PhotoOpener;
}

const PhotoContext = createContext<PhotoParts | null>(null);

function screenAspect(): number {
  const { width, height } = Dimensions.get('window');
  return width / height;
}

export function PhotoProvider({ children }: PropsWithChildren): ReactElement {
  const host = usePanoramaHost();
  const toast = useToast();
  const { setActive: setPointing } = useSensorMode();
  const [parts] = useState<PhotoParts>(() => {
    const placer = new PhotoPlacer(host, {
      screenAspect,
      leaveSensorMode: () => setPointing(false),
      unreadable: () => toast.show(i18n.t('photo:trouble.unreadable')),
    });
    const opener = new PhotoOpener({
      copy: copyPhoto,
      started: () => toast.show(i18n.t('photo:opening')),
      opened(photo) {
        showView();
        placer.open(photo);
      },
      failed(trouble) {
        const limit = formatBytes(MAX_FILE_BYTES, i18n.language);
        toast.show(i18n.t(`photo:trouble.${trouble}`, { limit }));
      },
    });
    return { placer, opener };
  });

  useEffect(() => parts.placer.connect(), [parts]);
  useEffect(
    () => onIncomingFile('photo', file => parts.opener.open(file)),
    [parts],
  );

  return <PhotoContext value={parts}>{children}</PhotoContext>;
}

/** `choose` opens the picker, and then the 3D View at the photo. */
export function usePhotoPlacement(): { choose(): void } {
  const { opener } = useProvided(PhotoContext, 'PhotoProvider');
  return useMemo(() => ({ choose: () => opener.choose(pickPhoto) }), [opener]);
}

/** For the photo's card. */
export function usePhotoPlacer(): PhotoPlacer {
  return useProvided(PhotoContext, 'PhotoProvider').placer;
}
