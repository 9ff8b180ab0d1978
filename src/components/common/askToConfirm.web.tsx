import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useWatched } from '../../hooks/useWatched';
import { Watched } from '../../lib/signals';
import { themed } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import type { Question } from './question';

const asked = new Watched<(Question & { answer(yes: boolean): void }) | null>(
  null,
);

export function askToConfirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false);
  return new Promise(resolve =>
    asked.set({
      ...question,
      answer(yes) {
        asked.set(null);
        resolve(yes);
      },
    }),
  );
}

export function QuestionSlot(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const question = useWatched(asked);
  if (!question) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.shade}>
        <View testID="confirm-dialog" style={styles.card}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {!!message && <AppText tone="secondary">{message}</AppText>}
          <View style={styles.buttons}>
            <PillButton
              kind="quiet"
              label={cancelLabel ?? t('cancel')}
              testID="confirm-no"
              onPress={() => answer(false)}
            />
            <PillButton
              kind="danger"
              label={confirmLabel}
              testID="confirm-yes"
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themed(palette => ({
  shade: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.m,
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: space.s,
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.s,
    marginTop: space.s,
  },
}));
