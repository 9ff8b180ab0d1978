import type { UserFile } from '../lib/userFile';
import { browserFile } from './browserFile.web';

export async function pickFile(
  mimeType: string = '*/*',
): Promise<UserFile | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: mimeType, hidden: true });
  // Safari tells nothing of an input that is not in the page.
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? browserFile(file) : null;
}
