import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { useSettings } from '../../context/SettingsContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { ScreenRect } from '../../lib/camera/look';
import { MAX_FONT_SCALE } from '../common/AppText';
import { ControlRegistry } from './controlRegistry';
import { KeepClearContext } from './KeepClear';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

function unsafeEdges(
  width: number,
  height: number,
  insets: EdgeInsets,
): ScreenRect[] {
  return [
    { x: 0, y: 0, width, height: insets.top },
    { x: 0, y: height - insets.bottom, width, height: insets.bottom },
    { x: 0, y: 0, width: insets.left, height },
    { x: width - insets.right, y: 0, width: insets.right, height },
  ].filter(rect => rect.width > 0 && rect.height > 0);
}

/** Tells the page how to word its labels, and where the controls among its children are. */
export function PageDisplay({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('view');
  const { display } = usePanoramaHost();
  const { units, language } = useSettings().settings;
  const { fontScale } = useWindowDimensions();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [controls, setControls] = useState<ScreenRect[]>([]);
  const [registry] = useState(() => new ControlRegistry(setControls));

  useEffect(() => registry.measureSoon(), [registry, width, height, insets]);

  useEffect(() => {
    display.set({
      units,
      language,
      fontScale: Math.min(fontScale, MAX_FONT_SCALE),
      reducedMotion,
      compassPoints: COMPASS_POINTS.map(point => t(`compass.${point}`)),
      userCaption: t('userCaption'),
      keepClear: [...unsafeEdges(width, height, insets), ...controls],
    });
  });

  return <KeepClearContext value={registry}>{children}</KeepClearContext>;
}
