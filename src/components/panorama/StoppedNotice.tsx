import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { StopReason } from '../../host/pageLink';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../common/FloatingCard';
import { PillButton } from '../common/PillButton';

interface StoppedNoticeProps {
  reason: StopReason;
  onRetry(): void;
}

const SYSTEM =
  Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';

export function StoppedNotice({
  reason,
  onRetry,
}: StoppedNoticeProps): ReactElement {
  const { t } = useTranslation(['view', 'common']);
  return (
    <FloatingCard role="alert" testID="view-stopped">
      <AppText variant="heading">{t(`stopped.${reason}.title`)}</AppText>
      <AppText variant="note" tone="secondary">
        {t(
          reason === 'noWebGl'
            ? `stopped.noWebGl.${SYSTEM}`
            : 'stopped.keepsFailing.hint',
        )}
      </AppText>
      <PillButton
        label={t('common:tryAgain')}
        testID="view-retry"
        onPress={onRetry}
      />
    </FloatingCard>
  );
}
