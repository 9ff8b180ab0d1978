import type { ReactElement } from 'react';
import { FIRST_WALL_MS, LAST_WALL_MS } from '../lib/sky/localTime';
import type { TimePickerProps } from './timePickerApi';

const FIELD = {
  boxSizing: 'border-box',
  maxWidth: '100%',
  minHeight: 48,
  padding: '0 12px',
  borderRadius: 12,
  background: 'none',
  font: '16px system-ui, sans-serif',
} as const;

function fieldText(wallMs: number): string {
  return new Date(wallMs).toISOString().slice(0, 16);
}

export function TimePicker({
  wallMs,
  onChange,
  label,
  dark,
  colours,
  testID,
}: TimePickerProps): ReactElement {
  const colorScheme = dark ? 'dark' : 'light';
  return (
    <input
      type="datetime-local"
      aria-label={label}
      data-testid={testID}
      // Uncontrolled, since a year being typed passes through values that are refused.
      defaultValue={fieldText(wallMs)}
      min={fieldText(FIRST_WALL_MS)}
      max={fieldText(LAST_WALL_MS)}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{
        ...FIELD,
        border: `1.5px solid ${colours.border}`,
        color: colours.text,
        colorScheme,
      }}
    />
  );
}
