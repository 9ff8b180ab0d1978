import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { APP_NAME } from '../../config';
import { nightPalette, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';

/** The app's name in the sky of a first start. It asks for no room, and hides where there is none. */
export function Welcome(): ReactElement {
  const { t } = useTranslation('view');
  const [roomPt, setRoomPt] = useState(0);
  const [wordsPt, setWordsPt] = useState(Infinity);
  return (
    <View
      style={styles.room}
      onLayout={event => setRoomPt(event.nativeEvent.layout.height)}
    >
      <View
        testID="welcome"
        style={[styles.words, wordsPt > roomPt && styles.hidden]}
        onLayout={event => setWordsPt(event.nativeEvent.layout.height)}
      >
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
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  words: {
    position: 'absolute',
    left: space.gutter,
    right: 0,
    gap: space.s / 2,
    paddingVertical: space.s,
  },
  hidden: { opacity: 0 },
  // The sky is deep blue in either theme.
  ink: { color: nightPalette.text },
});
