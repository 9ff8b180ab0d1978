import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { APP_NAME } from '../../config';
import { nightPalette, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';

/** The app's name in the sky of a first start, which is deep blue in either theme. */
export function Welcome(): ReactElement {
  const { t } = useTranslation('view');
  return (
    <View testID="welcome" style={styles.words}>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1}
        style={styles.ink}
      >
        {APP_NAME}
      </AppText>
      <AppText style={styles.ink}>{t('welcome')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.s / 2, paddingHorizontal: space.gutter },
  ink: { color: nightPalette.text },
});
