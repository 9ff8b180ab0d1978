/** Awaited between small steps of a long job. */
export type Breathe = () => Promise<void>;

const STRETCH_MS = 20;

/** Lets the screen draw whenever the job has held the thread for a frame or so. */
export function breather(): Breathe {
  let resumedMs = Date.now();
  return async () => {
    if (Math.abs(Date.now() - resumedMs) >= STRETCH_MS) {
      await new Promise<void>(resume => setTimeout(resume, 0));
      resumedMs = Date.now();
    }
  };
}
