import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fromRoot } from '../paths';
import { HERMESC } from '../phone/releaseBundle';
import { describeTally, outcome, type Tally } from './tally';

export interface Step {
  name: string;
  /** Arguments for `node`. */
  args: string[];
  env?: Record<string, string>;
  /** For steps that hold many tests. */
  report?: { file: string; count(text: string): Tally };
  /** Parts of it that cannot run on this machine. */
  skipped?: number;
}

const JEST_REPORT = fromRoot('build/reports/jest.json');
const PLAYWRIGHT_REPORT = fromRoot('build/reports/playwright.json');

const script = (...args: string[]): string[] => ['--import', 'tsx', ...args];

export const GENERATE: Step = {
  name: 'generate',
  args: script('scripts/generate.ts'),
};

export const LINT: Step = {
  name: 'lint',
  args: ['node_modules/eslint/bin/eslint.js', '.', '--max-warnings', '0'],
};

export const FORMAT: Step = {
  name: 'format',
  args: [
    'node_modules/prettier/bin/prettier.cjs',
    '--log-level',
    'warn',
    '--check',
    '**/*.{ts,tsx,mts,js,mjs}',
  ],
};

export const TYPES: Step[] = Object.entries({
  app: 'tsconfig.json',
  page: 'tsconfig.page.json',
  web: 'tsconfig.web.json',
  node: 'tsconfig.node.json',
}).map(([part, config]) => ({
  name: `types:${part}`,
  args: ['node_modules/typescript/bin/tsc', '-p', config],
}));

export const BUNDLE: Step = {
  name: 'bundle',
  args: script('scripts/bundle.ts'),
  skipped: HERMESC ? 0 : 1,
};

export const JEST: Step = {
  name: 'jest',
  args: [
    'node_modules/jest/bin/jest.js',
    '--ci',
    '--json',
    '--outputFile',
    JEST_REPORT,
  ],
  report: {
    file: JEST_REPORT,
    count(text) {
      const report = JSON.parse(text);
      return {
        passed: report.numPassedTests,
        failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
        skipped: report.numPendingTests + report.numTodoTests,
      };
    },
  },
};

export const BROWSER: Step = {
  name: 'browser',
  args: [
    'node_modules/@playwright/test/cli.js',
    'test',
    '--reporter',
    'list,json',
  ],
  env: { PLAYWRIGHT_JSON_OUTPUT_FILE: PLAYWRIGHT_REPORT },
  report: {
    file: PLAYWRIGHT_REPORT,
    count(text) {
      const { expected, unexpected, flaky, skipped } = JSON.parse(text).stats;
      return { passed: expected, failed: unexpected + flaky, skipped };
    },
  },
};

/** Beside other steps, its output is held back and printed in one piece. */
export async function runStep(
  { name, args, env, report, skipped = 0 }: Step,
  company: 'alone' | 'besideOthers',
): Promise<Tally> {
  if (report) {
    mkdirSync(path.dirname(report.file), { recursive: true });
    rmSync(report.file, { force: true });
  }
  console.log(`… ${name}`);
  const startMs = Date.now();
  const child = spawn(process.execPath, args, {
    cwd: fromRoot(),
    env: { ...process.env, ...env },
    stdio: company === 'alone' ? 'inherit' : 'pipe',
  });
  const output: Buffer[] = [];
  child.stdout?.on('data', piece => output.push(piece));
  child.stderr?.on('data', piece => output.push(piece));
  const [exitCode] = await once(child, 'close');

  const reported =
    report && existsSync(report.file)
      ? report.count(readFileSync(report.file, 'utf8'))
      : null;
  const tally = outcome(exitCode === 0, reported);
  tally.skipped += skipped;
  process.stdout.write(Buffer.concat(output));
  const seconds = Math.round((Date.now() - startMs) / 1000);
  console.log(
    `${tally.failed ? '✗' : '✓'} ${name} in ${seconds} s (${describeTally(tally)})`,
  );
  return tally;
}
