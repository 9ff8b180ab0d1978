// Gradle and Xcode run this before a release build. Xcode shows lines that start with "error:".
import settings from '../src/config/settings.json';
import { runCommand } from './command';
import { ensureGeneratedCode } from './generatedCode';
import { PHONE_NAME_INDEX } from './paths';
import { nameIndexProblems, releaseProblems } from './releaseSettings';

runCommand(async () => {
  const problems = releaseProblems(settings).map(
    problem => `src/config/settings.json: ${problem}`,
  );
  problems.push(...nameIndexProblems(PHONE_NAME_INDEX));
  if (problems.length > 0) {
    throw new Error(problems.map(problem => `error: ${problem}`).join('\n'));
  }
  await ensureGeneratedCode();
});
