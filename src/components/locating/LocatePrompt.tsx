import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocating } from '../../context/LocatingContext';
import { CAN_OPEN_SETTINGS } from '../../device/locationPermission';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../common/FloatingCard';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { ageText } from './wording';

/** The card that says what stands in the way, with each way forward. */
export function LocatePrompt(): ReactElement | null {
  const { t } = useTranslation('locating');
  const { prompt, send } = useLocating();
  if (!prompt) {
    return null;
  }
  const { reason, offers, estimating } = prompt;
  const age = ageText(t, prompt.lastKnownAgeMs ?? 0);

  return (
    <FloatingCard testID="locate-prompt">
      <AppText
        variant="heading"
        role="heading"
        style={prompt.dismissible && styles.besideClose}
      >
        {t(`prompt.${reason}.title`)}
      </AppText>
      <AppText variant="label" tone="secondary" style={styles.body}>
        {reason === 'blocked' && !CAN_OPEN_SETTINGS
          ? t('prompt.blocked.inBrowser')
          : t(`prompt.${reason}.body`)}
        {prompt.offline && ` ${t('prompt.offline')}`}
      </AppText>
      {estimating === 'failed' && (
        <AppText variant="label" tone="danger" role="alert">
          {t('prompt.estimateFailed')}
        </AppText>
      )}
      <View style={styles.offers}>
        {offers.map((offer, index) => {
          const busy = offer === 'estimate' && estimating === 'pending';
          return (
            <PillButton
              key={offer}
              testID={`locate-offer-${offer}`}
              kind={index === 0 ? 'primary' : 'secondary'}
              label={
                busy ? t('prompt.estimating') : t(`offer.${offer}`, { age })
              }
              disabled={busy}
              onPress={() => send({ type: 'offerTaken', offer })}
              style={styles.offer}
            />
          );
        })}
      </View>
      {prompt.dismissible && (
        <IconButton
          testID="locate-prompt-close"
          icon={X}
          iconSize={18}
          label={t('prompt.dismiss')}
          onPress={() => send({ type: 'promptDismissed' })}
          style={styles.close}
        />
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  besideClose: { marginEnd: space.xl },
  body: { fontWeight: '400' },
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  offer: { flexGrow: 1 },
  close: { position: 'absolute', top: 0, end: 0 },
});
