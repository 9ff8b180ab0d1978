import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, {
  useScrollHandlers,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { themed } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  testID: string;
  /** The user has dismissed it, and it has slid away. */
  onClosed(): void;
  /** Stays in place while the rest scrolls or grows. */
  footer?: ReactNode;
  children: ReactNode;
}

const WIDEST_PT = 480;
/** An upright screen keeps its upper part for the view. */
const UPRIGHT_SHARE = 0.68;

/**
 * The sheet's own ScrollView shares a drag through `simultaneousHandlers`, which only
 * gesture-handler's legacy view still reads. With the new one, the two would compete.
 */
function Scroller({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const handlers = useScrollHandlers<LegacyScrollView>();
  return (
    <LegacyScrollView {...handlers} bounces={false} style={styles.scroller}>
      {children}
    </LegacyScrollView>
  );
}

/** A card that slides up when it is mounted. A swipe down, a tap outside or Back dismisses it. */
export function BottomSheet({
  title,
  subtitle,
  testID,
  onClosed,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<ActionSheetRef>(null);
  const close = (): void => sheet.current?.hide();
  const maxHeight =
    width > height ? height - top - bottom - space.xl : height * UPRIGHT_SHARE;

  // The library keeps its old position through a rotation, so it is mounted anew.
  const size = `${width}x${height}`;
  useEffect(() => sheet.current?.show(), [size]);

  return (
    <ActionSheet
      key={size}
      ref={sheet}
      gestureEnabled
      keyboardHandlerEnabled={false}
      defaultOverlayOpacity={0.15}
      backdropProps={{ accessible: false, focusable: false }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      onClose={onClosed}
    >
      <View testID={testID} onAccessibilityEscape={close} style={{ maxHeight }}>
        <Scroller>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {!!subtitle && <AppText tone="secondary">{subtitle}</AppText>}
            </View>
            <IconButton
              icon={X}
              label={t('close')}
              testID="close-sheet"
              onPress={close}
            />
          </View>
          {children}
        </Scroller>
        {footer}
      </View>
    </ActionSheet>
  );
}

const useStyles = themed(palette => ({
  sheet: {
    maxWidth: WIDEST_PT,
    backgroundColor: palette.background,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  handle: { width: 36, height: 4, backgroundColor: palette.idle },
  scroller: { flexGrow: 0, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingStart: space.m,
    paddingEnd: space.s / 2,
    paddingBottom: space.s,
  },
  titles: { flex: 1, paddingTop: space.s },
}));
