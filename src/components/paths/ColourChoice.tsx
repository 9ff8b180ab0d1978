import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { MARKER_COLOURS } from '../../lib/paths/markers';
import { themed, touchFeedback } from '../../styles/theme';
import { MIN_TOUCH_PT, radius, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface ColourChoiceProps {
  colour: string;
  onChange(colour: string): void;
}

/** They wrap as two fours, never as seven and one. */
const HALVES = [MARKER_COLOURS.slice(0, 4), MARKER_COLOURS.slice(4)];

export function ColourChoice({
  colour,
  onChange,
}: ColourChoiceProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('paths');
  return (
    <View style={styles.field}>
      <AppText variant="label">{t('form.colour')}</AppText>
      <View role="radiogroup" aria-label={t('form.colour')} style={styles.row}>
        {HALVES.map(half => (
          <View key={half[0].name} style={styles.row}>
            {half.map(({ name, hex, ink }) => (
              <Pressable
                key={name}
                role="radio"
                aria-label={t(`colours.${name}`)}
                aria-checked={hex === colour}
                testID={`colour-${name}`}
                onPress={() => onChange(hex)}
                style={({ pressed }) => [
                  styles.swatch,
                  { backgroundColor: hex },
                  touchFeedback(pressed),
                ]}
              >
                {hex === colour && (
                  <Check size={24} strokeWidth={3} color={ink} />
                )}
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(palette => ({
  field: { gap: space.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gutter },
  swatch: {
    width: MIN_TOUCH_PT,
    height: MIN_TOUCH_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.idle,
  },
}));
