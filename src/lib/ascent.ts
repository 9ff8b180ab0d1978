/** Smaller changes of height are taken for noise. */
const LEAST_STEP_M = 3;

/**
 * The climb along one unbroken line. A step runs from the last counted height,
 * so a gentle slope adds up however closely it was sampled.
 */
export class Climb {
  ascentM = 0;
  private countedM: number | null = null;

  pass(eleM: number | null): void {
    if (eleM === null) {
      return;
    }
    const stepM = eleM - (this.countedM ??= eleM);
    if (Math.abs(stepM) > LEAST_STEP_M) {
      this.ascentM += Math.max(0, stepM);
      this.countedM = eleM;
    }
  }
}

/** Null is a missing height. */
export function ascentM(heightsM: Iterable<number | null>): number {
  const climb = new Climb();
  for (const eleM of heightsM) {
    climb.pass(eleM);
  }
  return climb.ascentM;
}
