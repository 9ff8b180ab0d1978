import { AppState } from 'react-native';

/** iOS is `inactive` under a permission prompt, which still counts as in front. */
export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Returns the function that stops listening. */
export function onForegroundChange(
  listener: (foreground: boolean) => void,
): () => void {
  let wasForeground = isForeground();
  const subscription = AppState.addEventListener('change', state => {
    const foreground = state !== 'background';
    if (foreground !== wasForeground) {
      wasForeground = foreground;
      listener(foreground);
    }
  });
  return () => subscription.remove();
}
