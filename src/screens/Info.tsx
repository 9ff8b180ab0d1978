import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { ListRow } from '../components/common/ListRow';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { GroupColumn, SettingsGroup } from '../components/common/SettingsGroup';
import {
  INCLUDED_CREDITS,
  SERVICE_CREDITS,
  type Credit,
} from '../components/settings/credits';
import { APP_NAME, APP_VERSION } from '../config';
import { useAreas } from '../context/AreasContext';
import { useOpenLink } from '../hooks/useOpenLink';
import { useTheme } from '../styles/theme';
import { space } from '../styles/tokens';

export function Info(): ReactElement {
  const { t } = useTranslation('sky');
  const { palette } = useTheme();
  const openLink = useOpenLink();
  const areaCredits = [...new Set(useAreas().flatMap(area => area.credits))];

  const creditRow = ({ use, text, url }: Credit): ReactElement => (
    <ListRow
      key={use}
      title={t(`info.use.${use}`)}
      detail={text}
      mark={<ExternalLink size={18} color={palette.idle} />}
      testID={`credit-${use}`}
      onPress={() => openLink(url)}
    />
  );

  return (
    <ScreenFrame title={t('info.title')} testID="info">
      <GroupColumn>
        <SettingsGroup>
          <ListRow
            title={APP_NAME}
            detail={t('info.version', { version: APP_VERSION })}
          />
          <ListRow
            title={t('info.privacy.title')}
            detail={t('info.privacy.detail')}
          />
          <ListRow
            title={t('info.translations.title')}
            detail={t('info.translations.detail')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('info.areas.title')}>
          <View testID="area-credits" style={styles.areas}>
            {(areaCredits.length > 0
              ? areaCredits
              : [t('info.areas.none')]
            ).map(line => (
              <AppText key={line} variant="note" tone="secondary">
                {line}
              </AppText>
            ))}
          </View>
        </SettingsGroup>
        <SettingsGroup title={t('info.included')}>
          {INCLUDED_CREDITS.map(creditRow)}
        </SettingsGroup>
        <SettingsGroup title={t('info.services')}>
          {SERVICE_CREDITS.map(creditRow)}
        </SettingsGroup>
      </GroupColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  areas: { padding: space.m, gap: space.s },
});
