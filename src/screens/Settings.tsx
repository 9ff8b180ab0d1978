import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import InfoIcon from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../components/common/ChoiceRow';
import { ListRow } from '../components/common/ListRow';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { GroupColumn, SettingsGroup } from '../components/common/SettingsGroup';
import { SwitchRow } from '../components/common/SwitchRow';
import { LanguageRows } from '../components/settings/LanguageRows';
import { useSettings } from '../context/SettingsContext';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { formatDistance, formatHeight } from '../lib/format';
import { UNIT_SYSTEMS } from '../lib/units';
import { useAppNavigation } from '../navigation/routes';
import { useTheme } from '../styles/theme';

const SMOOTHINGS = [
  ['light', 0],
  ['medium', 0.5],
  ['strong', 1],
] as const;

const EXAMPLE = { heightM: 3000, distanceM: 12_000 };

export function Settings(): ReactElement {
  const { t } = useTranslation('sky');
  const { palette } = useTheme();
  const navigation = useAppNavigation();
  const { settings } = useSettings();
  const change = useChangeSettings();
  const { language, forceDark } = settings;
  const onward = <ChevronRight size={22} color={palette.idle} />;
  return (
    <ScreenFrame title={t('settings.title')} testID="settings">
      <GroupColumn>
        <SettingsGroup choice title={t('settings.units.title')}>
          {UNIT_SYSTEMS.map(units => (
            <ChoiceRow
              key={units}
              title={t(`settings.units.${units}`)}
              detail={t('settings.units.example', {
                height: formatHeight(EXAMPLE.heightM, units, language),
                distance: formatDistance(EXAMPLE.distanceM, units, language),
              })}
              selected={units === settings.units}
              testID={`units-${units}`}
              onPress={() => change({ units })}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup title={t('settings.display')}>
          <SwitchRow
            icon={Moon}
            title={t('settings.dark.title')}
            detail={t(forceDark ? 'settings.dark.on' : 'settings.dark.off')}
            value={forceDark}
            testID="dark-switch"
            onChange={value => change({ forceDark: value })}
          />
          <LanguageRows />
        </SettingsGroup>
        <SettingsGroup
          choice
          title={t('settings.smoothing.title')}
          hint={t('settings.smoothing.hint')}
        >
          {SMOOTHINGS.map(([name, sensorSmoothing]) => (
            <ChoiceRow
              key={name}
              title={t(`settings.smoothing.${name}.title`)}
              detail={t(`settings.smoothing.${name}.detail`)}
              selected={sensorSmoothing === settings.sensorSmoothing}
              testID={`smoothing-${name}`}
              onPress={() => change({ sensorSmoothing })}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup>
          <ListRow
            icon={HardDrive}
            title={t('settings.storage.title')}
            detail={t('settings.storage.detail')}
            mark={onward}
            testID="storage-row"
            onPress={() => navigation.navigate('Storage')}
          />
          <ListRow
            icon={InfoIcon}
            title={t('info.title')}
            detail={t('settings.info')}
            mark={onward}
            testID="info-row"
            onPress={() => navigation.navigate('Info')}
          />
        </SettingsGroup>
      </GroupColumn>
    </ScreenFrame>
  );
}
