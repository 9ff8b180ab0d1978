let held: Promise<WakeLockSentinel | null> | undefined;

/** A browser may refuse, as on a low battery; the screen then dims as usual. */
export function keepAwake(on: boolean): void {
  held?.then(lock => lock?.release());
  held = on
    ? navigator.wakeLock?.request('screen').catch(() => null)
    : undefined;
}
