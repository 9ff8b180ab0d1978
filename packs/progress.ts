export interface Progress {
  step: string;
  done: number;
  total: number;
}

export type Report = (progress: Progress) => void;

/** A step of unknown length. */
export function during(step: string): Progress {
  return { step, done: 0, total: 1 };
}

/** Prints to standard error: one line kept current on a terminal, a line each quarter in a log. */
export function progressPrinter(): Report {
  const { isTTY } = process.stderr;
  const stride = isTTY ? 1 : 25;
  let last = { step: '', line: '' };
  return ({ step, done, total }) => {
    const percent = stride * Math.floor((100 * done) / total / stride);
    const line = total > 1 ? `${step}: ${percent} %` : `${step}…`;
    if (line === last.line) return;
    const overLastLine = isTTY && step === last.step ? '\x1b[A\x1b[K' : '';
    process.stderr.write(`${overLastLine}${line}\n`);
    last = { step, line };
  };
}
