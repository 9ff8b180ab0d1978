import type { ReactElement } from 'react';
import { useShownToast, useToast } from '../../context/ToastContext';
import { themed } from '../../styles/theme';
import { MIN_TOUCH_PT, space } from '../../styles/tokens';
import { AppText } from './AppText';
import { FloatingCard } from './FloatingCard';
import { PillButton } from './PillButton';

/** The toast, laid out with a screen's other controls so that it covers none. */
export function ToastSlot(): ReactElement | null {
  const styles = useStyles();
  const toast = useShownToast();
  const { hide } = useToast();
  if (!toast) {
    return null;
  }
  const { text, action } = toast;
  return (
    <FloatingCard role="status" testID="toast" style={styles.toast}>
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <PillButton
          kind="quiet"
          label={action.label}
          testID="toast-action"
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </FloatingCard>
  );
}

const useStyles = themed(() => ({
  toast: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
  },
  text: { flexShrink: 1, paddingVertical: space.s },
  action: { marginEnd: -space.gutter },
}));
