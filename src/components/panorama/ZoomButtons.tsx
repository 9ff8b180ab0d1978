import type { ReactElement } from 'react';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { ZoomPair } from '../common/ZoomPair';

interface ZoomButtonsProps {
  sideBySide: boolean;
}

const ZOOM_STEP = 1.6;

export function ZoomButtons({ sideBySide }: ZoomButtonsProps): ReactElement {
  const { input } = usePanoramaHost();
  return (
    <ZoomPair
      testID="zoom"
      sideBySide={sideBySide}
      onZoom={steps =>
        input.push({ type: 'zoomBy', factor: ZOOM_STEP ** steps, at: null })
      }
    />
  );
}
