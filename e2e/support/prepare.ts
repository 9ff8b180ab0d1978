// Runs in a process of its own, under tsx as the commands do, and prints its result as JSON.
import { runCommand } from '../../scripts/command';
import { ensureGeneratedCode } from '../../scripts/generatedCode';

async function prepareWeb() {
  const { buildWebApp } = await import('../../scripts/web/buildWebApp');
  await ensureGeneratedCode();
  return buildWebApp();
}

async function prepareScene(sourcesDir: string) {
  const { ensureMapData } = await import('../../scripts/mapData');
  const { chooseOpeningView } = await import('../../scripts/web/openingView');
  const data = await ensureMapData(sourcesDir);
  return { ...data, ...(await chooseOpeningView(data)) };
}

runCommand(async () => {
  const [job, sourcesDir] = process.argv.slice(2);
  const result = job === 'web' ? prepareWeb() : prepareScene(sourcesDir);
  console.log(JSON.stringify(await result));
});
