const USED = [
  'ACCESS_NOTIFICATION_POLICY',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CALENDAR',
].map(name => `android.permission.${name}`);

const APP_MANIFESTS = [
  'android/app/src/main/AndroidManifest.xml',
  'android/app/src/release/AndroidManifest.xml',
];

const libraryManifests = files =>
  Object.keys(files.json('package.json').dependencies)
    .map(library => `node_modules/${library}/android/src/main/AndroidManifest.xml`)
    .filter(files.exists);

/** A release asks for all that the app and its libraries declare, less what the app removes. */
const releasePermissions = files => {
  const declared = [...APP_MANIFESTS, ...libraryManifests(files)].flatMap(
    file => files.xml(file).manifest[0]['uses-permission'] ?? []
  );
  const removed = declared.filter(({ node }) => node === 'remove').map(({ name }) => name);
  return [...new Set(declared.map(({ name }) => name))].filter(name => !removed.includes(name));
};

const checkAndroidPermissions = files => {
  const asked = releasePermissions(files);

  return [
    ...USED.map(name => [asked.includes(name), `The Android release lacks ${name}.`]),
    ...asked.map(name => [USED.includes(name), `The Android release asks for unused ${name}.`]),
  ];
};

module.exports = { checkAndroidPermissions };
