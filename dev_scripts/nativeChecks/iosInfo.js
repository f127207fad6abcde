const { APP_NAME, TEXT_FONTS } = require('./identity');

const FONTS = [...TEXT_FONTS, 'MaterialDesignIcons.ttf'];
const SCHEMES = ['tel', 'sms', 'facetime', 'whatsapp', 'maps'];
const REASONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

/** What the app declares to iOS: Info.plist, the entitlements and the privacy manifest. */
const checkIosInfo = files => {
  const info = files.plist('ios/TodoAMano/Info.plist');
  const entitlements = files.plist('ios/TodoAMano/TodoAMano.entitlements');
  const privacy = files.plist('ios/TodoAMano/PrivacyInfo.xcprivacy');
  const scenes = info.UIApplicationSceneManifest?.UISceneConfigurations;
  const sceneDelegate = scenes?.UIWindowSceneSessionRoleApplication?.[0]?.UISceneDelegateClassName;
  const documentTypes = info.CFBundleDocumentTypes?.flatMap(type => type.LSItemContentTypes);

  return [
    [info.CFBundleDisplayName === APP_NAME, `Info.plist does not name the app ${APP_NAME}.`],
    [
      info.CFBundleDevelopmentRegion === 'es' && info.CFBundleLocalizations?.join() === 'es',
      'Info.plist does not have Spanish as its only language.',
    ],
    [sceneDelegate?.endsWith('.SceneDelegate'), 'Info.plist does not declare the SceneDelegate.'],
    [
      info.UILaunchScreen?.UIColorName && info.UILaunchScreen.UIImageName,
      'Info.plist has no launch screen.',
    ],
    [documentTypes?.includes('public.zip-archive'), 'Info.plist has no zip document type.'],
    [
      info.LSSupportsOpeningDocumentsInPlace === false,
      'Info.plist does not have iOS copy an opened zip to where the app can read it.',
    ],
    ...REASONS.map(key => [info[key], `Info.plist gives no reason for ${key}.`]),
    ...SCHEMES.map(scheme => [
      info.LSApplicationQueriesSchemes?.includes(scheme),
      `Info.plist lacks the query scheme ${scheme}.`,
    ]),
    ...FONTS.map(font => [info.UIAppFonts?.includes(font), `Info.plist lacks the font ${font}.`]),
    [
      entitlements['com.apple.developer.usernotifications.time-sensitive'],
      'The entitlements do not allow time-sensitive alerts.',
    ],
    [
      privacy.NSPrivacyTracking === false && privacy.NSPrivacyCollectedDataTypes?.length === 0,
      'The privacy manifest does not say that the app collects nothing.',
    ],
  ];
};

module.exports = { checkIosInfo };
