const { APP_ID, TEXT_FONTS } = require('./identity');

/** How the Android app is built. */
const checkAndroidBuild = files => {
  const gradle = files.code('android/app/build.gradle');
  const { version } = files.json('package.json');

  return [
    [gradle.includes(`applicationId "${APP_ID}"`), `Gradle does not set the id to ${APP_ID}.`],
    [gradle.includes(`versionName "${version}"`), `Gradle does not set the version to ${version}.`],
    [!/signingConfigs\.debug|debug\.keystore/.test(gradle), 'Gradle signs with the debug key.'],
    [
      gradle.includes('exclude group: "com.android.installreferrer"'),
      'Gradle does not exclude the install referrer.',
    ],
    [
      gradle.includes('androidx.activity:activity:'),
      'Gradle lacks androidx.activity, which the photo picker needs.',
    ],
    [gradle.includes('assets.srcDirs += "../../assets"'), 'Gradle does not bundle the fonts.'],
    ...TEXT_FONTS.map(font => [files.exists(`assets/fonts/${font}`), `${font} is missing.`]),
  ];
};

module.exports = { checkAndroidBuild };
