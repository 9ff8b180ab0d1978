import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, StyleSheet, View } from 'react-native';
import { touchFeedback, useTheme } from '../../styles/theme';
import { MIN_TOUCH_PT, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface WebLinkProps {
  label: string;
  url: string;
  testID: string;
}

/** Opens in the browser. A failure is told in place, because a toast would lie under the sheet. */
export function WebLink({ label, url, testID }: WebLinkProps): ReactElement {
  const { t } = useTranslation('tours');
  const { palette } = useTheme();
  const [failed, setFailed] = useState(false);
  return (
    <View>
      <Pressable
        role="link"
        aria-label={label}
        testID={testID}
        onPress={() => Linking.openURL(url).catch(() => setFailed(true))}
        style={({ pressed }) => [styles.link, touchFeedback(pressed)]}
      >
        <AppText variant="label" tone="accent" style={styles.label}>
          {label}
        </AppText>
        <ExternalLink size={16} color={palette.accentText} />
      </Pressable>
      {failed && (
        <AppText variant="note" tone="danger" role="alert" selectable>
          {t('place.linkFailed', { url })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  label: { flexShrink: 1 },
});
