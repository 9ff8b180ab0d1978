import * as v from 'valibot';
import type { TileId } from '../geodesy/mercator';

export const MAX_NAME_CHARS = 60;
export const MAX_TEMPLATE_CHARS = 2000;
const PLACEHOLDERS = ['{z}', '{x}', '{y}'];

export type NameProblem = 'nameMissing' | 'nameTooLong';
export type TemplateProblem =
  | 'templateMissing'
  | 'templateTooLong'
  | 'notHttps'
  | 'lacksPlaceholder'
  | 'strangePlaceholder'
  | 'notAnAddress';

const ADDRESS =
  /^https:\/\/([^\s/?#@:\\]+|\[[\da-f:]+\])(?::\d{1,5})?[/?][^\s#]*$/i;

/** Also as a browser's address bar and other map programs spell them. */
const ANY_SPELLING = /(?:\{|%7B)([zxy])(?:\}|%7D)/gi;

function tidied(template: string): string {
  return template
    .replace(/^https:/i, 'https:')
    .replace(ANY_SPELLING, (_, axis: string) => `{${axis.toLowerCase()}}`);
}

function rule(
  holds: (text: string) => boolean,
  problem: NameProblem | TemplateProblem,
): v.GenericValidation<string> {
  return v.check(holds, problem);
}

const DraftSchema = v.object({
  name: v.pipe(
    v.string(),
    v.trim(),
    rule(name => name !== '', 'nameMissing'),
    rule(name => [...name].length <= MAX_NAME_CHARS, 'nameTooLong'),
  ),
  urlTemplate: v.pipe(
    v.string(),
    v.trim(),
    rule(text => text !== '', 'templateMissing'),
    rule(text => text.length <= MAX_TEMPLATE_CHARS, 'templateTooLong'),
    v.transform(tidied),
    rule(text => text.startsWith('https://'), 'notHttps'),
    rule(
      text => PLACEHOLDERS.every(part => text.includes(part)),
      'lacksPlaceholder',
    ),
    rule(
      text => !/[{}]/.test(text.replace(ANY_SPELLING, '')),
      'strangePlaceholder',
    ),
    rule(text => ADDRESS.test(text), 'notAnAddress'),
  ),
});

export type SourceDraft = v.InferOutput<typeof DraftSchema>;

export interface DraftProblems {
  name?: NameProblem;
  urlTemplate?: TemplateProblem;
}

/** The draft as it is to be stored, or the first thing wrong with each field. */
export function checkDraft(
  typed: SourceDraft,
): { draft: SourceDraft } | { problems: DraftProblems } {
  const result = v.safeParse(DraftSchema, typed, { abortPipeEarly: true });
  return result.success
    ? { draft: result.output }
    : {
        problems: Object.fromEntries(
          result.issues.map(issue => [v.getDotPath(issue), issue.message]),
        ),
      };
}

export function tileUrl(template: string, tile: TileId): string {
  return template.replace(/\{([zxy])\}/g, (_, axis: keyof TileId) =>
    String(tile[axis]),
  );
}

/** Safe to show and share: the rest of an address often holds a key. */
export function hostOf(template: string): string {
  return ADDRESS.exec(template)?.[1] ?? '';
}
