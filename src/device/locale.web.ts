import type { Units } from '../lib/units';

export function deviceLanguage(): string {
  // Chromium on Linux may answer `en-US@posix`, which Intl refuses.
  return navigator.language.split('@')[0];
}

/** Browsers have no setting for units, and `en-US` is their default worldwide. */
export function deviceUnits(): Units {
  return 'metric';
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
