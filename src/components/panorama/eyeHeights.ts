import type { LucideIcon } from 'lucide-react-native';
import Balloon from 'lucide-react-native/icons/balloon';
import Bird from 'lucide-react-native/icons/bird';
import Footprints from 'lucide-react-native/icons/footprints';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { formatDistance, formatHeight } from '../../lib/format';
import type { EyeHeight } from '../../lib/viewpoint';

export interface EyeChoice {
  id: string;
  icon: LucideIcon;
  label: string;
  spoken: string;
  height: EyeHeight;
}

/** 35,000 ft, a common cruising level. */
const AIRLINER_ELE_M = 10_668;

export function useEyeChoices(): EyeChoice[] {
  const { t } = useTranslation('view');
  const { units, language } = useSettings().settings;

  function above(id: string, icon: LucideIcon, heightM: number): EyeChoice {
    const height = (units === 'metric' ? formatDistance : formatHeight)(
      heightM,
      units,
      language,
    );
    return {
      id,
      icon,
      label: t('eye.above', { height }),
      spoken: t('eye.aboveSpoken', { height }),
      height: { kind: 'aboveGround', heightM },
    };
  }

  function named(
    id: 'ground' | 'airliner',
    icon: LucideIcon,
    height: EyeHeight,
  ): EyeChoice {
    return { id, icon, label: t(`eye.${id}`), spoken: t(`eye.${id}`), height };
  }

  return [
    named('ground', Footprints, { kind: 'ground' }),
    above('low', Bird, 100),
    above('high', Balloon, 1000),
    named('airliner', Plane, { kind: 'altitude', eleM: AIRLINER_ELE_M }),
  ];
}

function metresOf(height: EyeHeight): number {
  if (height.kind === 'ground' || height.kind === 'camera') {
    return 0;
  }
  return height.kind === 'altitude' ? height.eleM : height.heightM;
}

export function isSameHeight(a: EyeHeight, b: EyeHeight): boolean {
  return a.kind === b.kind && metresOf(a) === metresOf(b);
}
