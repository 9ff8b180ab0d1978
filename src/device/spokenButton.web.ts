import type { MouseEvent } from 'react';

/** `ref` becomes `data-ref`, for scripts that drive the app. */
export function spokenButtonProps(ref: string, onActivate: () => void): object {
  return {
    role: 'button',
    dataSet: { ref },
    // A pointer's click has been taken as a tap already; a key's has no count.
    onClick: (event: MouseEvent) => event.detail === 0 && onActivate(),
  };
}
