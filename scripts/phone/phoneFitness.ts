import path from 'node:path';
import { SourceMap, type SourceMapPayload } from 'node:module';
import { parseSync, traverse, types } from '@babel/core';
import { fromRoot } from '../paths';

/** Browsers or Node have these; Hermes and React Native do not. */
const MISSING_GLOBALS = new Set([
  ...['document', 'location', 'localStorage', 'sessionStorage', 'indexedDB'],
  ...[
    'DOMParser',
    'Worker',
    'OffscreenCanvas',
    'DecompressionStream',
    'crypto',
  ],
  ...['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'structuredClone'],
  ...['Buffer', '__dirname', '__filename'],
]);

const MISSING_METHODS = new Set(['toSorted']);

/** Hermes has Collator, DateTimeFormat and NumberFormat, and the app adds PluralRules. */
const MISSING_INTL = new Set([
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale'],
  ...['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
]);

/** Uses inside libraries that the app never reaches, by file. */
const UNREACHED: [file: RegExp, name: string][] = [
  // Only in its checks of graphemes and words.
  [/^node_modules\/valibot\//, 'Intl.Segmenter'],
  // Only in the `relativetime` and `list` formats, and in `dir()`, which catches the error.
  [/^node_modules\/i18next\//, 'Intl.RelativeTimeFormat'],
  [/^node_modules\/i18next\//, 'Intl.ListFormat'],
  [/^node_modules\/i18next\//, 'Intl.Locale'],
  // Only after it has found `Buffer` on the global object.
  [/^node_modules\/exifr\//, 'Buffer'],
  // Only after it has found `SharedArrayBuffer` on the global object.
  [/^node_modules\/@exodus\/bytes\//, 'SharedArrayBuffer'],
  // Only in a warning that is guarded by its own test for the web.
  [/^node_modules\/react-native-reanimated\/.*JSReanimated/, 'location'],
];

const NOT_FOR_PHONES = [
  /\.web\.[jt]sx?$/,
  /^src\/panorama\/(?!messages\.ts$)/,
  /^(packs|scripts|web|e2e|__tests__)\//,
  /^node_modules\/(react-dom|react-native-web|sql\.js|idb-keyval)\//,
];

interface Use {
  name: string;
  at: types.Node;
  /** Asks whether it exists, as in `typeof document`. */
  isTest: boolean;
}

function usesOfMissing(code: string): Use[] {
  const uses: Use[] = [];
  const tree = parseSync(code, {
    configFile: false,
    babelrc: false,
    sourceType: 'script',
  })!;
  traverse(tree, {
    ReferencedIdentifier({ node, parent, scope }) {
      if (MISSING_GLOBALS.has(node.name) && !scope.getBinding(node.name)) {
        const isTest = types.isUnaryExpression(parent, { operator: 'typeof' });
        uses.push({ name: node.name, at: node, isTest });
      }
    },
    MemberExpression({ node, key }) {
      if (node.computed || !types.isIdentifier(node.property)) return;
      const { name } = node.property;
      const isTest = key !== 'callee';
      if (MISSING_METHODS.has(name)) {
        uses.push({ name, at: node.property, isTest });
      } else if (
        types.isIdentifier(node.object, { name: 'Intl' }) &&
        MISSING_INTL.has(name)
      ) {
        uses.push({ name: `Intl.${name}`, at: node, isTest });
      }
    },
  });
  return uses;
}

/** Metro's source map, with a section for each module. */
export interface BundleMap {
  sections: { map: SourceMapPayload }[];
}

function inProject(file: string): string {
  return path.relative(fromRoot(), file).replaceAll(path.sep, '/');
}

/** What in a bundle would fail on a phone. */
export function unfitForPhones(code: string, map: BundleMap): string[] {
  // Node reads sectioned maps, though its types do not say so.
  const sourceMap = new SourceMap(map as unknown as SourceMapPayload);
  const uses = usesOfMissing(code).map(({ name, at, isTest }) => {
    const { line, column } = at.loc!.start;
    const entry = sourceMap.findEntry(line - 1, column);
    const file =
      'originalSource' in entry
        ? inProject(entry.originalSource)
        : 'The bundle';
    return {
      name,
      file,
      isTest,
      problem: `${file} uses ${name}, which phones lack`,
    };
  });
  const guarded = new Set(
    uses.filter(use => use.isTest).map(use => use.problem),
  );
  const unguarded = uses.filter(
    ({ name, file, problem }) =>
      !guarded.has(problem) &&
      !UNREACHED.some(
        ([pattern, unreached]) => unreached === name && pattern.test(file),
      ),
  );
  const strays = map.sections
    .flatMap(section => section.map.sources)
    .map(inProject)
    .filter(file => NOT_FOR_PHONES.some(pattern => pattern.test(file)));
  return [
    ...strays.map(
      file => `${file} is in the bundle, but is not written for phones`,
    ),
    ...new Set(unguarded.map(use => use.problem)),
  ];
}
