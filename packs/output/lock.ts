import {
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  utimes,
  writeFileSync,
} from 'node:fs';
import { hostname } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 200;

/** A lock is empty for an instant, between being made and being signed. */
const UNSIGNED_MS = 5000;

/** Another machine's process cannot be asked about, so an owner keeps touching its lock. */
const TOUCH_MS = 30_000;
const UNTOUCHED_MS = 30 * 60_000;

function hasCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException).code === code;
}

function isAbandoned(file: string): boolean {
  try {
    const [owner, host] = readFileSync(file, 'utf8').split('@');
    const ageMs = Date.now() - statSync(file).mtimeMs;
    if (!Number(owner)) return ageMs > UNSIGNED_MS;
    // Signal 0 only asks whether the process exists.
    if (!host || host === hostname()) process.kill(Number(owner), 0);
    return ageMs > UNTOUCHED_MS;
  } catch (error) {
    return hasCode(error, 'ESRCH');
  }
}

function tryLock(file: string): boolean {
  try {
    writeFileSync(file, `${process.pid}@${hostname()}`, { flag: 'wx' });
    return true;
  } catch (error) {
    if (!hasCode(error, 'EEXIST')) throw error;
    if (isAbandoned(file)) rmSync(file, { force: true });
    return false;
  }
}

/** Runs `work` once no other living process holds the lock file. */
export async function withLock<T>(
  file: string,
  onWait: () => void,
  work: () => Promise<T>,
): Promise<T> {
  mkdirSync(path.dirname(file), { recursive: true });
  while (!tryLock(file)) {
    onWait();
    await sleep(POLL_MS);
  }
  const touching = setInterval(
    () => utimes(file, new Date(), new Date(), () => {}),
    TOUCH_MS,
  );
  try {
    return await work();
  } finally {
    clearInterval(touching);
    rmSync(file, { force: true });
  }
}
