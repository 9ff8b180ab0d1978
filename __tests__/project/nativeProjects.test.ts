import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import ruby from '@ast-grep/lang-ruby';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import xcode from 'xcode';
import app from '../../app.json';
import { dependencies, version } from '../../package.json';
import { fromRoot } from '../../scripts/paths';
import { i18n } from '../../src/locales';
import { HEADING_FONT } from '../../src/styles/tokens';

const APP_ID = 'app.mountainmap.offline';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/MountainMap/Info.plist';

/** Both systems name Chinese by its script. */
const LANGUAGES = Object.keys(i18n.store.data)
  .map(tag => (tag === 'zh' ? 'zh-Hans' : tag))
  .sort();

const read = (file: string) => readFileSync(fromRoot(file), 'utf8');

const filesIn = (folder: string) =>
  readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' }).map(
    file => path.posix.join(folder, file),
  );

const nativeFiles = [
  ...[
    'android/app/src',
    'ios/MountainMap',
    'ios/MountainMap.xcodeproj',
  ].flatMap(filesIn),
  'ios/Podfile',
  'Gemfile',
];
const matching = (pattern: RegExp) =>
  nativeFiles.filter(file => pattern.test(file));

const xmllint = (...args: string[]) =>
  execFileSync('xmllint', ['--nonet', ...args], {
    cwd: fromRoot(),
    encoding: 'utf8',
  });

const plistTexts = (key: string) =>
  xmllint(
    '--xpath',
    `//key[.="${key}"]/following-sibling::*[1]/descendant-or-self::string/text()`,
    INFO_PLIST,
  )
    .trim()
    .split('\n');

const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);

describe('syntax', () => {
  beforeAll(() => registerDynamicLanguage({ kotlin, ruby, swift }));

  function syntaxErrors(language: string, source: string) {
    const errors: string[] = [];
    const visit = node => {
      // The parser mends a small slip by inventing an empty token.
      if (node.kind() === 'ERROR' || node.text() === '') {
        errors.push(`line ${node.range().start.line + 1}: ${node.kind()}`);
      }
      node.children().forEach(visit);
    };
    visit(parse(language, source).root());
    return errors;
  }

  it.each([
    ['kotlin', /\.kt$/],
    ['swift', /\.swift$/],
    ['ruby', /(Pod|Gem)file$/],
  ])('%s files parse', (language, pattern) => {
    expect(matching(pattern).length).toBeGreaterThan(1);
    for (const file of matching(pattern)) {
      expect([file, syntaxErrors(language, read(file))]).toEqual([file, []]);
      expect(syntaxErrors(language, `${read(file)}\nf(1`)).not.toEqual([]);
    }
  });

  it('XML files are well formed', () => {
    const files = matching(/\.(xml|plist|xcprivacy|storyboard|xcscheme)$/);
    expect(files).toEqual(expect.arrayContaining([MANIFEST, INFO_PLIST]));
    expect(xmllint('--noout', ...files)).toBe('');
  });
});

describe('Android', () => {
  it('asks only for the network, location in the foreground and where a photo was taken', () => {
    expect(
      captures(
        read(MANIFEST),
        /<uses-permission android:name="android\.permission\.(\w+)" \/>/g,
      ),
    ).toEqual([
      'INTERNET',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
    ]);
  });

  it.each(['VIEW', 'SEND'])('takes GPX files and photos by %s', action => {
    const filters = xmllint(
      '--xpath',
      `//intent-filter[action/@*="android.intent.action.${action}"][category/@*="android.intent.category.DEFAULT"]`,
      MANIFEST,
    );
    expect(captures(filters, /mimeType="(.+?)"/g)).toEqual(
      expect.arrayContaining([
        'application/gpx+xml',
        'application/octet-stream',
        'image/*',
      ]),
    );
  });

  it('has every resource that it refers to', () => {
    const defined = filesIn(RESOURCES).flatMap(file =>
      /\/values[^/]*\/./.test(file)
        ? [...read(file).matchAll(/<(\w+) name="(\w+)"/g)].map(
            ([, kind, name]) => `${kind}/${name}`,
          )
        : `${path.basename(path.dirname(file)).split('-')[0]}/${path.parse(file).name}`,
    );
    const used = matching(/^android.*\.xml$/)
      .flatMap(file => captures(read(file), /[">]@(\w+\/\w+)/g))
      .filter(name => !name.includes('/abc_')); // AppCompat's
    expect(used).toContain('mipmap/ic_launcher');
    expect(used.filter(name => !defined.includes(name))).toEqual([]);
  });
});

describe('iOS', () => {
  const { objects } = xcode
    .project(fromRoot('ios/MountainMap.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;
  const all = (kind: string) =>
    Object.values(objects[kind]).filter(object => typeof object === 'object');
  const unquoted = (text: string) => text.replaceAll('"', '');
  const filesOf = (phase: string) =>
    all(phase)[0].files.flatMap(({ value }) => {
      const { fileRef } = objects.PBXBuildFile[value];
      const variants = objects.PBXVariantGroup[fileRef]?.children ?? [
        { value: fileRef },
      ];
      return variants.map(variant =>
        path.posix.join(
          'ios',
          unquoted(objects.PBXFileReference[variant.value].path),
        ),
      );
    });

  it('ships every permission text in every language', () => {
    const keys = [
      'PreciseViewpoint',
      ...captures(read(INFO_PLIST), /<key>(\w+UsageDescription)</g),
    ];
    for (const language of LANGUAGES) {
      const file = `ios/MountainMap/${language}.lproj/InfoPlist.strings`;
      expect(filesOf('PBXResourcesBuildPhase')).toContain(file);
      expect(captures(read(file), /^"(\w+)" = "[^"]+";$/gm)).toEqual(keys);
    }
  });

  it('compiles every Swift file', () => {
    expect(filesOf('PBXSourcesBuildPhase').sort()).toEqual(
      matching(/\.swift$/).sort(),
    );
  });

  it('ships the font, the name index and the privacy manifest', () => {
    const resources = filesOf('PBXResourcesBuildPhase');
    expect(resources).toEqual(
      expect.arrayContaining([
        `src/assets/fonts/${HEADING_FONT}.ttf`,
        'src/generated/assets/names.sqlite',
        'ios/MountainMap/PrivacyInfo.xcprivacy',
      ]),
    );
    expect(
      resources.filter(
        file =>
          !file.startsWith('src/generated/') && !existsSync(fromRoot(file)),
      ),
    ).toEqual([]);
    expect(plistTexts('UIAppFonts')).toEqual([`${HEADING_FONT}.ttf`]);
  });

  it('has the id and version of the app in both configurations', () => {
    const settings = all('XCBuildConfiguration')
      .map(configuration => configuration.buildSettings)
      .filter(({ PRODUCT_NAME }) => PRODUCT_NAME);
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
      MARKETING_VERSION: version,
    };
    expect(settings).toMatchObject([expected, expected]);
  });

  it('opens copies of GPX files and photos', () => {
    expect(plistTexts('LSItemContentTypes')).toEqual(
      expect.arrayContaining([
        ...plistTexts('UTTypeIdentifier'),
        'public.image',
      ]),
    );
    expect(plistTexts('public.filename-extension')).toEqual(['gpx']);
    expect(read(INFO_PLIST)).toMatch(/InPlace<\/key>\s*<false\/>/);
  });

  it('turns to landscape', () => {
    expect(plistTexts('UISupportedInterfaceOrientations')).toEqual(
      ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
        side => `UIInterfaceOrientation${side}`,
      ),
    );
  });

  it('explains location, under the purpose key that the app asks with', () => {
    expect(plistTexts('NSLocationWhenInUseUsageDescription')[0]).toMatch(
      /mountains/,
    );
    const purposeKey = xmllint(
      '--xpath',
      'string(//key[.="NSLocationTemporaryUsageDescriptionDictionary"]/following-sibling::dict[1]/key)',
      INFO_PLIST,
    ).trim();
    expect(read('src/device/locationPermission.ts')).toContain(
      `'${purposeKey}'`,
    );
    expect(read(INFO_PLIST)).not.toMatch(/LocationAlways|UIBackgroundModes/);
  });
});

describe('both projects', () => {
  it('start the component that index.js registers, under one name', () => {
    expect(read(matching(/MainActivity\.kt$/)[0])).toContain(
      `String = "${app.name}"`,
    );
    expect(read('ios/MountainMap/SceneDelegate.swift')).toContain(
      `withModuleName: "${app.name}"`,
    );
    expect(read(`${RESOURCES}/values/strings.xml`)).toContain(
      `>${app.displayName}<`,
    );
    expect(plistTexts('CFBundleDisplayName')).toEqual([app.displayName]);
  });

  it('declare every language that the app has', () => {
    expect(plistTexts('CFBundleLocalizations').sort()).toEqual(LANGUAGES);
    expect(
      captures(
        read(`${RESOURCES}/xml/locale_config.xml`),
        /name="([\w-]+)"/g,
      ).sort(),
    ).toEqual(LANGUAGES);
  });

  it('link every library that has native code', () => {
    const linking = JSON.parse(
      execFileSync(
        process.execPath,
        ['node_modules/@react-native-community/cli/build/bin.js', 'config'],
        {
          cwd: fromRoot(),
          encoding: 'utf8',
        },
      ),
    );
    const native = Object.keys(dependencies).filter(name =>
      existsSync(fromRoot('node_modules', name, 'android')),
    );
    expect(native).toContain('react-native-webview');
    const unlinked = native.filter(name => {
      const { ios, android } = linking.dependencies[name]?.platforms ?? {};
      return !ios?.podspecPath || !android?.packageInstance;
    });
    expect(unlinked).toEqual([]);
    expect(linking.project.android).toMatchObject({
      applicationId: APP_ID,
      mainActivity: '.MainActivity',
    });
  });
});
