import { transformSync } from 'esbuild';
import { outcome } from '../../scripts/checks/tally';
import { unfitForPhones } from '../../scripts/phone/phoneFitness';
import { releaseProblems } from '../../scripts/releaseSettings';

describe('release settings', () => {
  const good = {
    packHost: 'https://packs.example.org/v1/',
    estimateUrl: 'https://example.org/v1/geolocate',
    contact: 'maps@example.org',
  };

  it('accepts https addresses and a contact', () => {
    expect(releaseProblems(good)).toEqual([]);
  });

  it.each([
    '',
    'http://packs.example.org',
    'packs.example.org',
    'https://',
    'https://example.org/?key=1',
    null,
  ])('refuses the pack host %p', packHost => {
    expect(releaseProblems({ ...good, packHost })).toEqual([
      expect.stringContaining('"packHost" to the https address'),
    ]);
  });

  it('refuses a contact that reaches no one', () => {
    expect(
      releaseProblems({ ...good, contact: 'app.mountainmap.offline' }),
    ).toEqual([expect.stringContaining('"contact"')]);
  });
});

describe('the check of phone bundles', () => {
  function check(source: string, file = 'src/a.ts') {
    const { code, map } = transformSync(source, {
      sourcemap: true,
      sourcefile: file,
    });
    return unfitForPhones(code, {
      sections: [{ offset: { line: 0, column: 0 }, map: JSON.parse(map) }],
    });
  }

  it.each([
    ['document', 'document.title = "a"'],
    ['Buffer', 'f(Buffer.from("a"))'],
    ['toSorted', 'f([2, 1].toSorted())'],
    ['Intl.DisplayNames', 'f(new Intl.DisplayNames())'],
  ])('finds %s', (name, source) => {
    expect(check(source)).toEqual([`src/a.ts uses ${name}, which phones lack`]);
  });

  it('allows a local of the same name, and a use that is guarded', () => {
    expect(check('function f(location) { return location.lat }')).toEqual([]);
    expect(
      check('if (typeof document !== "undefined") f(document.title)'),
    ).toEqual([]);
  });

  it.each([
    'src/device/files.web.ts',
    'src/panorama/main.ts',
    'node_modules/sql.js/a.js',
  ])('finds the stray %s', file => {
    expect(check('f()', file)).toEqual([
      expect.stringContaining('not written for phones'),
    ]);
  });
});

describe('the test count', () => {
  it('fails a step that crashes with a clean report, or with none', () => {
    expect(outcome(false, { passed: 3, failed: 0, skipped: 1 })).toEqual({
      passed: 3,
      failed: 1,
      skipped: 1,
    });
    expect(outcome(false, null)).toEqual({ passed: 0, failed: 1, skipped: 0 });
  });
});
