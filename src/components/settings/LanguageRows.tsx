import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { offeredLanguages } from '../../locales/languages';
import { useTheme } from '../../styles/theme';
import { ChoiceRow } from '../common/ChoiceRow';
import { ListRow } from '../common/ListRow';

/** The language in use, which unfolds into the list of them all. */
export function LanguageRows(): ReactElement {
  const { t } = useTranslation('sky');
  const { palette } = useTheme();
  const { language } = useSettings().chosen;
  const change = useChangeSettings();
  const [unfolded, setUnfolded] = useState(false);
  const Chevron = unfolded ? ChevronUp : ChevronDown;
  const choices = [
    { tag: undefined, ownName: t('settings.language.phone') },
    ...offeredLanguages(),
  ];
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language.title')}
        detail={choices.find(({ tag }) => tag === language)?.ownName}
        mark={<Chevron size={22} color={palette.idle} />}
        testID="language-row"
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && (
        <View role="radiogroup" aria-label={t('settings.language.title')}>
          {choices.map(({ tag, ownName }) => (
            <ChoiceRow
              key={tag ?? 'phone'}
              title={ownName}
              selected={tag === language}
              testID={`language-${tag ?? 'phone'}`}
              onPress={() => change({ language: tag })}
            />
          ))}
        </View>
      )}
    </>
  );
}
