import * as v from 'valibot';
import { isWorldIndex } from '../packs/nameIndex';

function httpsUrl(message: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(message),
    v.check(
      text => /^https:\/\/[^\s?#]+$/.test(text) && URL.canParse(text),
      message,
    ),
  );
}

const releaseSchema = v.object({
  packHost: httpsUrl(
    'Set "packHost" to the https address of the folder that holds your packs.',
  ),
  estimateUrl: httpsUrl('Set "estimateUrl" to an https address.'),
  contact: v.pipe(
    v.string(),
    v.regex(
      /^(https:\/\/[!-~]+|[!-~]+@[!-~]+)$/,
      'Set "contact" to an e-mail or https address: the open services ask how to reach an app\'s publisher.',
    ),
  ),
});

/** What keeps these settings from being released. */
export function releaseProblems(settings: unknown): string[] {
  return (
    v.safeParse(releaseSchema, settings).issues?.map(issue => issue.message) ??
    []
  );
}

export function nameIndexProblems(indexFile: string): string[] {
  return isWorldIndex(indexFile)
    ? []
    : [
        'The name index is a sample, out of date or missing. Run "npm run names" to build the worldwide one.',
      ];
}
