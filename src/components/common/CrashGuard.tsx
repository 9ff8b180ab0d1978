import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { themed } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { AppText } from './AppText';
import { EmptyList } from './EmptyList';
import { PillButton } from './PillButton';

interface CrashNoticeProps {
  cause: string;
  onRetry(): void;
}

function CrashNotice({ cause, onRetry }: CrashNoticeProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.middle}>
      <EmptyList
        icon={TriangleAlert}
        title={t('crash.title')}
        hint={t('crash.hint')}
        testID="crash-notice"
      >
        <PillButton
          label={t('tryAgain')}
          testID="crash-retry"
          onPress={onRetry}
        />
        <AppText
          selectable
          variant="small"
          tone="secondary"
          style={styles.cause}
        >
          {cause}
        </AppText>
      </EmptyList>
    </ScrollView>
  );
}

interface CrashGuardState {
  cause: string | null;
}

/** Catches an error in rendering, names it, and offers to start its children afresh. */
export class CrashGuard extends Component<PropsWithChildren, CrashGuardState> {
  override state: CrashGuardState = { cause: null };

  static getDerivedStateFromError(error: unknown): CrashGuardState {
    return { cause: String(error) };
  }

  override render(): ReactNode {
    const { cause } = this.state;
    return cause === null ? (
      this.props.children
    ) : (
      <CrashNotice
        cause={cause}
        onRetry={() => this.setState({ cause: null })}
      />
    );
  }
}

const useStyles = themed(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  middle: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xl },
  cause: { marginTop: space.s, textAlign: 'center' },
}));
