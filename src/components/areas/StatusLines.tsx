import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';

export interface StatusLinesProps {
  title: string;
  detail?: string;
  isTrouble?: boolean;
}

/** How things stand with an area, and under it what to do. */
export function StatusLines({
  title,
  detail,
  isTrouble = false,
}: StatusLinesProps): ReactElement {
  return (
    <>
      <AppText
        variant="label"
        tone={isTrouble ? 'danger' : 'normal'}
        aria-live="polite"
      >
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" tone="secondary">
          {detail}
        </AppText>
      )}
    </>
  );
}
