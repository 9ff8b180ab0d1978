import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { EyeHeight } from '../../lib/viewpoint';
import { themed, touchFeedback, useTheme } from '../../styles/theme';
import { MIN_TOUCH_PT, radius, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../common/FloatingCard';
import { isSameHeight, useEyeChoices } from './eyeHeights';

interface EyeHeightMenuProps {
  current: EyeHeight;
  onChoose(height: EyeHeight): void;
}

export function EyeHeightMenu({
  current,
  onChoose,
}: EyeHeightMenuProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  const { t } = useTranslation('view');
  const choices = useEyeChoices();
  return (
    <FloatingCard testID="eye-heights" style={styles.menu}>
      <AppText variant="small" tone="secondary" style={styles.title}>
        {t('eye.title')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('eye.title')}
        style={styles.choices}
      >
        {choices.map(({ id, icon: Icon, label, spoken, height }) => {
          const chosen = isSameHeight(height, current);
          return (
            <Pressable
              key={id}
              role="radio"
              aria-checked={chosen}
              aria-label={spoken}
              testID={`eye-${id}`}
              onPress={() => onChoose(height)}
              style={({ pressed }) => [
                styles.choice,
                chosen && styles.chosen,
                touchFeedback(pressed),
              ]}
            >
              <Icon
                size={20}
                color={chosen ? palette.onPrimary : palette.text}
              />
              <AppText variant="small" tone={chosen ? 'onPrimary' : 'normal'}>
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </FloatingCard>
  );
}

const INSET_PT = space.s / 2;

const useStyles = themed(palette => ({
  menu: { maxWidth: '100%', padding: INSET_PT, gap: INSET_PT },
  title: { paddingHorizontal: space.s, paddingTop: INSET_PT },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_PT + space.s,
    alignItems: 'center',
    gap: INSET_PT,
    paddingVertical: space.s,
    paddingHorizontal: INSET_PT,
    borderRadius: radius.control - INSET_PT,
  },
  chosen: { backgroundColor: palette.primary },
}));
