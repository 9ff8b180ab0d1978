import type { ReactElement } from 'react';

/** A picker of what a wall clock reads; it knows nothing of the viewpoint's time zone. */
export interface TimePickerProps {
  wallMs: number;
  /** NaN while what is typed is no date. */
  onChange(wallMs: number): void;
  label: string;
  language: string;
  dark: boolean;
  colours: { accent: string; border: string; text: string };
  testID: string;
  /** Android's pickers are dialogs, which need a button. */
  renderOpener(open: () => void): ReactElement;
}
