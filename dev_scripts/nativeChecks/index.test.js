const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { findNativeProblems } = require('.');

const ROOT = path.join(__dirname, '../..');
const COPIED = [
  'android/app/build.gradle',
  'android/app/src',
  'assets',
  'ios/Podfile',
  'ios/TodoAMano',
  'ios/TodoAMano.xcodeproj',
  'package.json',
];
const INFO = 'ios/TodoAMano/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let copy;

const edit = (file, from, to) => {
  const location = path.join(copy, file);
  fs.writeFileSync(location, fs.readFileSync(location, 'utf8').replace(from, to));
};

beforeEach(() => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'native-checks-'));
  COPIED.forEach(item =>
    fs.cpSync(path.join(ROOT, item), path.join(copy, item), { recursive: true })
  );
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
});

afterEach(() => fs.rmSync(copy, { recursive: true }));

it('finds nothing wrong with the projects as they are', () => {
  expect(findNativeProblems(copy)).toEqual([]);
});

it.each([
  ['Info.plist lacks the query scheme whatsapp.', INFO, '<string>whatsapp</string>'],
  ['Info.plist has no zip document type.', INFO, '<string>public.zip-archive</string>'],
  ['Info.plist gives no reason for NSMicrophoneUsageDescription.', INFO, /Para grabar[^<]*/],
  [
    'The entitlements do not allow time-sensitive alerts.',
    'ios/TodoAMano/TodoAMano.entitlements',
    /<key>.*<true\/>/s,
  ],
  [
    'Xcode does not compile Transcriber.m.',
    'ios/TodoAMano.xcodeproj/project.pbxproj',
    /.*Transcriber.m in Sources \*\/,\n/,
  ],
  ['The Podfile does not set up the Camera permission.', 'ios/Podfile', "'Camera', "],
  ['The Android manifest has no query for geo.', MANIFEST, '<data android:scheme="geo" />'],
  ['The Android manifest does not turn backups off.', MANIFEST, 'android:allowBackup="false"'],
  ['The Android manifest has no VIEW filter for zip files.', MANIFEST, /.*"application\/zip".*/],
  [
    'The Android release asks for unused android.permission.INTERNET.',
    'android/app/src/release/AndroidManifest.xml',
    /<uses-permission.*/,
  ],
  [
    'The adaptive icon has no monochrome layer.',
    'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml',
    /<monochrome.*/,
  ],
])('reports a removed item: %s', (problem, file, item) => {
  edit(file, item, '');

  expect(findNativeProblems(copy)).toEqual([problem]);
});

it('reports a permission that only a library declares', () => {
  edit(MANIFEST, /.*WRITE_EXTERNAL_STORAGE.*/, '');

  expect(findNativeProblems(copy)).toEqual([
    'The Android release asks for unused android.permission.WRITE_EXTERNAL_STORAGE.',
  ]);
});

it('reports a release signed with the debug key', () => {
  edit('android/app/build.gradle', 'signingConfigs.release', 'signingConfigs.debug');

  expect(findNativeProblems(copy)).toEqual(['Gradle signs with the debug key.']);
});

it('reports each project whose version is behind package.json', () => {
  edit('package.json', /"version": "[^"]*"/, '"version": "99.0.0"');

  expect(findNativeProblems(copy)).toEqual([
    "Xcode's Debug build does not set MARKETING_VERSION to 99.0.0.",
    "Xcode's Release build does not set MARKETING_VERSION to 99.0.0.",
    'Gradle does not set the version to 99.0.0.',
  ]);
});

it('counts a call that is commented out as missing', () => {
  edit('ios/TodoAMano/AppDelegate.swift', 'RNNotifications.', '// RNNotifications.');

  expect(findNativeProblems(copy)).toEqual(['AppDelegate.swift does not listen for alerts.']);
});

it('reports a missing icon', () => {
  const icon = 'android/app/src/main/res/drawable-hdpi/ic_notification.png';
  fs.rmSync(path.join(copy, icon));

  expect(findNativeProblems(copy)).toEqual([`${icon} is missing.`]);
});

it('names a missing file instead of throwing', () => {
  fs.rmSync(path.join(copy, 'ios/TodoAMano/PrivacyInfo.xcprivacy'));

  expect(findNativeProblems(copy)).toEqual([expect.stringContaining('PrivacyInfo.xcprivacy')]);
});
