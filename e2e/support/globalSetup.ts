import { rm } from 'node:fs/promises';
import { preparedWebDir } from './prepared';

export default function buildAppForThisRun() {
  const webDir = preparedWebDir();
  process.env.E2E_WEB_DIR = webDir;
  return () => rm(webDir, { recursive: true });
}
