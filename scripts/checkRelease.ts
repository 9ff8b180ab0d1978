// Gradle and Xcode run this before a release build. Xcode shows lines that start with "error:".
import { existsSync } from 'node:fs';
import settings from '../src/config/settings.json';
import { runCommand } from './command';
import { ensureGeneratedCode } from './generatedCode';
import { PHONE_NAME_INDEX } from './paths';
import { releaseProblems } from './releaseSettings';

runCommand(async () => {
  const problems = releaseProblems(settings).map(
    problem => `src/config/settings.json: ${problem}`,
  );
  if (!existsSync(PHONE_NAME_INDEX)) {
    problems.push(
      'The name index is missing. Run "npm run generate" with the sources of your packs.',
    );
  }
  if (problems.length > 0) {
    throw new Error(problems.map(problem => `error: ${problem}`).join('\n'));
  }
  await ensureGeneratedCode();
});
