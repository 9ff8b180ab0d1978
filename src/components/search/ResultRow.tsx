import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Droplets from 'lucide-react-native/icons/droplets';
import House from 'lucide-react-native/icons/house';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { formatHeight } from '../../lib/format';
import { displayName } from '../../lib/names/displayName';
import { matchedName } from '../../lib/names/matchedName';
import type { Place, PlaceKind } from '../../lib/place';
import { ListRow } from '../common/ListRow';
import { countryName } from './countryName';

interface ResultRowProps {
  place: Place;
  query: string;
  onChoose(place: Place): void;
}

const ICONS: Record<PlaceKind, LucideIcon> = {
  peak: Mountain,
  town: Building,
  village: House,
  lake: Droplets,
};

export function ResultRow({
  place,
  query,
  onChoose,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation('search');
  const { units, language } = useSettings().settings;
  const name = displayName(place, language);
  const match = matchedName(place, name, query);
  const facts = [
    t(`kind.${place.kind}`),
    countryName(place.countryCode, language),
    place.elevationM !== null &&
      formatHeight(place.elevationM, units, language),
  ];
  return (
    <ListRow
      testID="search-result"
      icon={ICONS[place.kind]}
      title={match ? t('nameWithMatch', { name, match }) : name}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => onChoose(place)}
    />
  );
}
