const { APP_ID, TEXT_FONTS } = require('./identity');

const DEPLOYMENT_TARGET = '15.5';
const PERMISSIONS = ['Camera', 'Microphone', 'Notifications', 'SpeechRecognition'];
const SOURCES = ['AppDelegate.swift', 'SceneDelegate.swift', 'Transcriber.m'];
const RESOURCES = ['Images.xcassets', 'PrivacyInfo.xcprivacy', ...TEXT_FONTS];
const SETTINGS = {
  CODE_SIGN_ENTITLEMENTS: 'TodoAMano/TodoAMano.entitlements',
  IPHONEOS_DEPLOYMENT_TARGET: DEPLOYMENT_TARGET,
  PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
  SWIFT_OBJC_BRIDGING_HEADER: 'TodoAMano/TodoAMano-Bridging-Header.h',
};

const unquote = value => String(value).replaceAll('"', '');

/** Follows a build phase's entries to the names of the files that they point at. */
const fileNamesIn = (project, phase) =>
  Object.values(project[phase])
    .flatMap(({ files = [] }) => files)
    .map(({ value }) => project.PBXFileReference[project.PBXBuildFile[value]?.fileRef])
    .map(reference => unquote(reference?.path).split('/').at(-1));

/** How the iOS app is built: the Xcode project and the Podfile. */
const checkIosProject = files => {
  const project = files.xcodeProject('ios/TodoAMano.xcodeproj/project.pbxproj');
  const compiled = fileNamesIn(project, 'PBXSourcesBuildPhase');
  const bundled = fileNamesIn(project, 'PBXResourcesBuildPhase');
  const settings = { ...SETTINGS, MARKETING_VERSION: files.json('package.json').version };
  const appBuilds = Object.values(project.XCBuildConfiguration).filter(
    ({ buildSettings }) => buildSettings?.INFOPLIST_FILE
  );
  const podfile = files.code('ios/Podfile');
  const permissionSetup = podfile.match(/setup_permissions\([^)]*\)/)?.[0];

  return [
    ...SOURCES.map(file => [compiled.includes(file), `Xcode does not compile ${file}.`]),
    ...RESOURCES.map(file => [bundled.includes(file), `Xcode does not bundle ${file}.`]),
    ...appBuilds.flatMap(({ name, buildSettings }) =>
      Object.entries(settings).map(([key, value]) => [
        unquote(buildSettings[key]) === value,
        `Xcode's ${name} build does not set ${key} to ${value}.`,
      ])
    ),
    [
      podfile.includes(`platform :ios, '${DEPLOYMENT_TARGET}'`),
      `The Podfile does not ask for iOS ${DEPLOYMENT_TARGET}.`,
    ],
    ...PERMISSIONS.map(name => [
      permissionSetup?.includes(`'${name}'`),
      `The Podfile does not set up the ${name} permission.`,
    ]),
  ];
};

module.exports = { checkIosProject };
