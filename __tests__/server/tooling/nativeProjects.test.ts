import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mapValues } from 'es-toolkit';
import { parse as parsePlist } from 'plist';
import { findCity } from '../../../domain/map/cities';
import { LANGUAGES } from '../../../domain/shared/languages';
import { version } from '../../../package.json';
import englishPermissionTexts from '../../../src/i18n/locales/en/permissions.json';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const getPermissionsPath = (language: string) =>
  `src/i18n/locales/${language}/permissions.json`;

const infoPlist = parsePlist(readText('ios/Peaberry/Info.plist'));
const xcodeProject = readText('ios/Peaberry.xcodeproj/project.pbxproj');

it.each(LANGUAGES)('registers the language %s in both projects', language => {
  expect(infoPlist.CFBundleLocalizations).toContain(language);
  expect(xcodeProject).toContain(`\t${language},\n`);
  expect(readText('android/app/build.gradle')).toContain(`"${language}"`);
  expect(readText('android/app/src/main/res/xml/locales_config.xml')).toContain(
    `"${language}"`,
  );
});

it.each(LANGUAGES.filter(language => existsSync(getPermissionsPath(language))))(
  'has the output of `npm run generate:permissions` for %s',
  language => {
    const { strings } = JSON.parse(
      readText('ios/Peaberry/InfoPlist.xcstrings'),
    );

    const texts = mapValues(
      strings,
      ({ localizations }) => localizations[language]?.stringUnit.value,
    );

    expect(texts).toEqual(JSON.parse(readText(getPermissionsPath(language))));
  },
);

it('declares each permission text in Info.plist', () => {
  expect(infoPlist).toMatchObject(englishPermissionTexts);
});

it.each(
  readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf')),
)('ships the font %s on iOS', fileName => {
  expect(infoPlist.UIAppFonts).toContain(fileName);
  expect(xcodeProject).toContain(`${fileName} in Resources`);
});

it('gives the iOS app the version of package.json', () => {
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});

it('gives Indian cities the time zone name that Hermes accepts on iOS', () => {
  expect(findCity('mumbai-in').timeZone).toBe('Asia/Calcutta');
});

it('allows no cleartext traffic in an iOS release', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});
