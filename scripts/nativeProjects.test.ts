import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { name as appName } from '../app.json';
import { dependencies, version } from '../package.json';
import { getIntlLocale, languages } from '../src/i18n/languages';
import { darkColors, lightColors } from '../src/theme/colors';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');

function listPermissions(manifestPath: string): string[] {
  return readText(manifestPath).match(/android\.permission\.\w+/g) ?? [];
}

describe('the native projects', () => {
  it.each([
    'android/app/src/main/java/jp/machikoe/app/MainActivity.kt',
    'ios/Machikoe/AppDelegate.swift',
  ])('start the component that index.js registers, in %s', filePath => {
    expect(readText(filePath)).toContain(`"${appName}"`);
  });

  it("give iOS package.json's version", () => {
    const project = readText('ios/Machikoe.xcodeproj/project.pbxproj');

    const versions = project.match(/(?<=MARKETING_VERSION = ).*(?=;)/g);

    expect(versions).toEqual([version, version]);
  });

  it('register every bundled font on iOS', () => {
    const fontPaths = readdirSync('src/assets/fonts')
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => `fonts/${fileName}`);

    const registeredPaths = readText('ios/Machikoe/Info.plist').match(
      /fonts\/.*\.ttf/g,
    );

    expect(registeredPaths?.sort()).toEqual(fontPaths.sort());
  });

  it('explain the location permission in every language on iOS', () => {
    const { strings } = JSON.parse(
      readText('ios/Machikoe/InfoPlist.xcstrings'),
    ) as {
      strings: {
        NSLocationWhenInUseUsageDescription: { localizations: object };
      };
    };

    const locales = Object.keys(
      strings.NSLocationWhenInUseUsageDescription.localizations,
    );

    expect(locales.sort()).toEqual(languages.map(getIntlLocale).sort());
  });

  it("keep or remove each permission of a library's Android manifest", () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(manifestPath => existsSync(manifestPath))
      .flatMap(listPermissions);

    const appPermissions = listPermissions(
      'android/app/src/main/AndroidManifest.xml',
    );

    expect(appPermissions).toEqual(expect.arrayContaining(libraryPermissions));
  });

  it.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])(
    "launch on the theme's background on Android, in %s",
    (directory, { background }) => {
      const colors = readText(
        `android/app/src/main/res/${directory}/colors.xml`,
      );

      expect(colors).toContain(`"window_background">${background}<`);
    },
  );
});
