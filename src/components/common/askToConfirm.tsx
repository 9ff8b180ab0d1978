import type { ReactElement } from 'react';
import { Alert } from 'react-native';
import { i18n } from '../../locales';
import type { Question } from './question';

/** The system's own alert. True if the user goes ahead. */
export function askToConfirm({
  title,
  message,
  confirmLabel,
  cancelLabel = i18n.t('cancel'),
}: Question): Promise<boolean> {
  return new Promise(answer =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: 'destructive',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    ),
  );
}

/** Mounted once, for the browser build, which has no system alert. */
export function QuestionSlot(): ReactElement | null {
  return null;
}
