import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/routes';
import { themed } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastSlot } from './ToastSlot';

interface ScreenFrameProps {
  title: string;
  /** Takes the title's place beside the back button: a search field, say. */
  header?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** A full screen above the 3D View, clear of the notch, the home bar and the keyboard. */
export function ScreenFrame({
  title,
  header,
  testID,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      {/* Android draws edge to edge, so it no longer resizes for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.header}>
          <IconButton
            icon={ArrowLeft}
            label={t('back')}
            testID="back-button"
            onPress={() => navigation.goBack()}
          />
          <View style={styles.fill}>
            {header ?? (
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
            )}
          </View>
        </View>
        <View style={styles.fill}>
          {children}
          <View style={styles.toast}>
            <ToastSlot />
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themed(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s / 2,
    paddingVertical: space.s,
    paddingStart: space.s / 2,
    paddingEnd: space.m,
  },
  toast: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    bottom: space.m,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
}));
