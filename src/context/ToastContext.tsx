import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useProvided } from '../hooks/useProvided';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  text: string;
  action?: ToastAction;
}

interface Toaster {
  /** Replaces the toast on screen. Returns the function that takes this one down early. */
  show(text: string, action?: ToastAction): () => void;
  hide(): void;
}

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 7000;

const ToasterContext = createContext<Toaster | null>(null);
const ShownToastContext = createContext<Toast | null>(null);

/** Holds the toast; each screen gives it a place with `ToastSlot`. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? WITH_ACTION_MS : PLAIN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const toaster = useMemo<Toaster>(
    () => ({
      show(text, action) {
        const shown = { text, action };
        setToast(shown);
        return () => setToast(current => (current === shown ? null : current));
      },
      hide: () => setToast(null),
    }),
    [],
  );

  return (
    <ToasterContext value={toaster}>
      <ShownToastContext value={toast}>{children}</ShownToastContext>
    </ToasterContext>
  );
}

export function useToast(): Toaster {
  return useProvided(ToasterContext, 'ToastProvider');
}

export function useShownToast(): Toast | null {
  return useContext(ShownToastContext);
}
