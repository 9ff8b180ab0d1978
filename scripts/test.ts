import { availableParallelism } from 'node:os';
import { Argument, program } from 'commander';
import { resolveSources } from '../packs/sources';
import {
  BROWSER,
  BUNDLE,
  FORMAT,
  GENERATE,
  JEST,
  LINT,
  runStep,
  TYPES,
  type Step,
} from './checks/steps';
import { ensureSystemPackages } from './checks/systemPackages';
import { describeTally, sum, type Tally } from './checks/tally';
import { runCommand } from './command';

// Longest first, so that no core is left with a long step at the end.
const SIDE_BY_SIDE = [JEST, BUNDLE, ...TYPES];
/** These read no generated file, so they run while those are made. */
const BESIDE_GENERATE = [LINT, FORMAT];

const groupOf = (step: Step): string => step.name.split(':')[0];
const GROUPS = [
  ...new Set([...SIDE_BY_SIDE, ...BESIDE_GENERATE, BROWSER].map(groupOf)),
];

const [groups]: string[][] = program
  .name('npm test --')
  .description('Installs what the checks need, and runs them.')
  .addArgument(
    new Argument('[checks...]', 'only these')
      .choices(GROUPS)
      .default(GROUPS, 'all'),
  )
  .parse().processedArgs;

async function runInLanes(steps: Step[], laneCount: number): Promise<Tally[]> {
  const waiting = steps.filter(step => groups.includes(groupOf(step)));
  const tallies: Tally[] = [];
  const lanes = Array.from({ length: laneCount }, async () => {
    for (let step = waiting.shift(); step; step = waiting.shift()) {
      tallies.push(
        await runStep(step, laneCount > 1 ? 'besideOthers' : 'alone'),
      );
    }
  });
  await Promise.all(lanes);
  return tallies;
}

runCommand(async () => {
  ensureSystemPackages();
  if (resolveSources().isSample) {
    console.log(
      'Tests on real data need ../shared, and are skipped without it.',
    );
  }
  const [generated, checked] = await Promise.all([
    runStep(GENERATE, 'besideOthers'),
    runInLanes(BESIDE_GENERATE, 1),
  ]);
  const tallies = [
    generated,
    ...checked,
    ...(await runInLanes(SIDE_BY_SIDE, Math.min(availableParallelism(), 3))),
    // Alone, because drawing in software takes every core.
    ...(await runInLanes([BROWSER], 1)),
  ];
  const total = sum(tallies);
  console.log(describeTally(total));
  process.exitCode = total.failed > 0 ? 1 : 0;
});
