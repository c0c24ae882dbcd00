import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGE_CODES } from '../../i18n/languages';

function listCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

function readInfoPlistArray(key: string) {
  const plist = readFileSync('ios/Fivebar/Info.plist', 'utf8');
  const [items = ''] = listCaptures(
    plist,
    new RegExp(`<key>${key}</key>(.*?)</array>`, 'gs'),
  );
  return listCaptures(items, /<string>(.*)<\/string>/g);
}

const fontFileNames = readdirSync('assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

it('declares every language to iOS', () => {
  expect(readInfoPlistArray('CFBundleLocalizations')).toEqual(LANGUAGE_CODES);
});

it('declares every language to Android', () => {
  const xml = readFileSync(
    'android/app/src/main/res/xml/locale_config.xml',
    'utf8',
  );

  expect(listCaptures(xml, /android:name="(.*)"/g)).toEqual(LANGUAGE_CODES);
});

it('declares every font to iOS', () => {
  expect(new Set(readInfoPlistArray('UIAppFonts'))).toEqual(
    new Set(fontFileNames),
  );
});

it('copies every font into the iOS bundle', () => {
  const project = readFileSync('ios/Fivebar.xcodeproj/project.pbxproj', 'utf8');

  expect(
    new Set(listCaptures(project, /(\S+\.ttf) in Resources \*\/,/g)),
  ).toEqual(new Set(fontFileNames));
});
