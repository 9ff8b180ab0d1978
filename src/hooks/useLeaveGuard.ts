import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { askToConfirm } from '../components/common/askToConfirm';
import type { Question } from '../components/common/question';
import { useAppNavigation } from '../navigation/routes';

/** Asks before a form with unsaved input is left. Returns the function that closes it unasked. */
export function useLeaveGuard(
  unsaved: boolean,
  question: Question,
): () => void {
  const navigation = useAppNavigation();
  const [done, setDone] = useState(false);

  usePreventRemove(unsaved && !done, async ({ data }) => {
    if (await askToConfirm(question)) {
      navigation.dispatch(data.action);
    }
  });

  // In an effect, so that the guard is down by then.
  useEffect(() => {
    if (done) {
      navigation.goBack();
    }
  }, [done, navigation]);

  return () => setDone(true);
}
