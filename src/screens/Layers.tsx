import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { GroupColumn, SettingsGroup } from '../components/common/SettingsGroup';
import { SwitchRow } from '../components/common/SwitchRow';
import { OfflineOffer } from '../components/imagery/OfflineOffer';
import { SourceChoice } from '../components/imagery/SourceChoice';
import { useSettings } from '../context/SettingsContext';
import { useChangeSettings } from '../hooks/useChangeSettings';

/** What is drawn on the terrain and in the sky. */
export function Layers(): ReactElement {
  const { t } = useTranslation('imagery');
  const { settings } = useSettings();
  const change = useChangeSettings();
  return (
    <ScreenFrame title={t('title')} testID="layers-screen">
      <GroupColumn>
        <SourceChoice />
        <OfflineOffer />
        <SettingsGroup title={t('overlays')}>
          <SwitchRow
            title={t('trails.name')}
            detail={t('trails.detail')}
            value={settings.trailsOn}
            onChange={trailsOn => change({ trailsOn })}
            testID="trails-switch"
          />
          <SwitchRow
            title={t('grid.name')}
            detail={t('grid.detail')}
            value={settings.gridOn}
            onChange={gridOn => change({ gridOn })}
            testID="grid-switch"
          />
        </SettingsGroup>
      </GroupColumn>
    </ScreenFrame>
  );
}
