export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

const NOTHING: Tally = { passed: 0, failed: 0, skipped: 0 };

export function sum(tallies: Tally[]): Tally {
  return tallies.reduce(
    (total, { passed, failed, skipped }) => ({
      passed: total.passed + passed,
      failed: total.failed + failed,
      skipped: total.skipped + skipped,
    }),
    NOTHING,
  );
}

/** A step that exits with an error has failed, whatever its report says or if it wrote none. */
export function outcome(succeeded: boolean, reported: Tally | null): Tally {
  if (!reported) return { ...NOTHING, [succeeded ? 'passed' : 'failed']: 1 };
  return { ...reported, failed: Math.max(reported.failed, succeeded ? 0 : 1) };
}

export function describeTally({ passed, failed, skipped }: Tally): string {
  return `${passed} passed, ${failed} failed, ${skipped} skipped`;
}
