import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStandpoint } from '../../context/PanoramaContext';
import { useSettings } from '../../context/SettingsContext';
import { formatCoordinates, formatHeight } from '../../lib/format';
import type { Viewpoint } from '../../lib/viewpoint';
import {
  floatingSurface,
  themed,
  touchFeedback,
  useTheme,
} from '../../styles/theme';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { PRIMARY_BUTTON_PT } from '../common/FloatingButton';
import { isSameHeight, useEyeChoices } from './eyeHeights';
import { KeepClear } from './KeepClear';

interface ViewpointCardProps {
  viewpoint: Viewpoint;
  menuOpen: boolean;
  onPress(): void;
}

/** Beyond this the coordinates no longer fit beside the buttons of a small phone. */
const CARD_FONT_SCALE = 1.3;

export function ViewpointCard({
  viewpoint,
  menuOpen,
  onPress,
}: ViewpointCardProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  const { t } = useTranslation('view');
  const { units, language } = useSettings().settings;
  const standpoint = useStandpoint();
  const [, ...lifts] = useEyeChoices();
  const Lift = lifts.find(({ height }) =>
    isSameHeight(height, viewpoint.height),
  )?.icon;
  const Chevron = menuOpen ? ChevronDown : ChevronUp;

  const coordinates = formatCoordinates(viewpoint, language);
  // The world relief's cells are kilometres wide.
  const isGuess = standpoint?.rough && viewpoint.height.kind !== 'altitude';
  const elevation =
    standpoint &&
    `${isGuess ? '≈ ' : ''}${formatHeight(standpoint.shownEleM, units, language)}`;

  return (
    <KeepClear style={styles.bounds}>
      <Pressable
        role="button"
        testID="viewpoint"
        aria-expanded={menuOpen}
        aria-label={
          elevation
            ? t('viewpoint.spoken', { elevation, coordinates })
            : t('viewpoint.spokenWithoutElevation', { coordinates })
        }
        accessibilityHint={t('viewpoint.hint')}
        onPress={onPress}
        style={({ pressed }) => [styles.card, touchFeedback(pressed)]}
      >
        <View style={styles.firstLine}>
          {Lift && <Lift size={16} color={palette.accentText} />}
          <AppText
            variant="heading"
            maxFontSizeMultiplier={CARD_FONT_SCALE}
            style={styles.elevation}
          >
            {elevation ?? '…'}
          </AppText>
          <Chevron size={16} color={palette.textSecondary} />
        </View>
        <AppText
          variant="small"
          tone="secondary"
          maxFontSizeMultiplier={CARD_FONT_SCALE}
          style={styles.coordinates}
        >
          {coordinates}
        </AppText>
      </Pressable>
    </KeepClear>
  );
}

const useStyles = themed(palette => ({
  bounds: { maxWidth: '100%' },
  card: {
    ...floatingSurface(palette),
    minHeight: PRIMARY_BUTTON_PT,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.s / 2,
  },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  elevation: { flexGrow: 1, fontSize: 18, lineHeight: 24 },
  // Digits of one width keep the card still while the position changes.
  coordinates: { fontVariant: ['tabular-nums'] },
}));
