import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { themed, touchFeedback, useTheme } from '../../styles/theme';
import { MIN_TOUCH_PT, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import type { SpotAction } from './spotActions';

interface ActionBarProps {
  actions: SpotAction[];
}

/** Four share a narrow screen, so their captions grow less than other text. */
const CAPTION_SCALE = 1.3;

export function ActionBar({ actions }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  return (
    <View style={styles.bar}>
      {actions.map(({ id, icon: Icon, label, onPress }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          testID={`spot-${id}`}
          onPress={onPress}
          style={({ pressed }) => [styles.action, touchFeedback(pressed)]}
        >
          <Icon size={22} color={palette.accentText} />
          <AppText
            variant="small"
            tone="accent"
            maxFontSizeMultiplier={CAPTION_SCALE}
            style={styles.caption}
          >
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = themed(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_PT,
    alignItems: 'center',
    gap: space.s / 2,
    paddingVertical: space.gutter,
    paddingHorizontal: space.s / 4,
  },
  caption: { textAlign: 'center', fontWeight: '600' },
}));
