const path = require('node:path');

const IOS = 'ios/TodoAMano';
const ANDROID = 'android/app/src/main/java/app/todoamano';

/** For each source file, the jobs that it has and the call that does each one. */
const JOBS = {
  [`${IOS}/AppDelegate.swift`]: {
    'listen for alerts': 'RNNotifications.startMonitorNotifications()',
    'start afresh in a new time zone': 'RCTTriggerReloadCommandListeners(',
    'keep the records out of iCloud': 'keepOutOfBackups(.applicationSupportDirectory)',
    'keep the attachments out of iCloud': 'keepOutOfBackups(.documentDirectory)',
  },
  [`${IOS}/SceneDelegate.swift`]: {
    'start the TodoAMano module': 'withModuleName: "TodoAMano"',
    'pass on a file that opens the closed app': 'connectionOptions.urlContexts',
    'pass on a file while the app runs': 'RCTLinkingManager.application(',
  },
  [`${IOS}/TodoAMano-Bridging-Header.h`]: {
    'show RNNotifications to Swift': '#import "RNNotifications.h"',
  },
  [`${IOS}/Transcriber.m`]: {
    'register the Transcriber': 'RCT_EXPORT_MODULE()',
    'keep recognition on the device': 'requiresOnDeviceRecognition = YES',
  },
  [`${ANDROID}/MainActivity.kt`]: {
    'start the TodoAMano module': '"TodoAMano"',
    'leave the launch screen': 'installSplashScreen()',
    'set up react-native-screens': 'RNScreensFragmentFactory()',
    'put system dialogs in Spanish': 'AppCompatDelegate.setApplicationLocales(',
  },
  [`${ANDROID}/MainApplication.kt`]: {
    'register the Transcriber': 'add(TranscriberPackage())',
  },
  [`${ANDROID}/transcriber/Transcription.kt`]: {
    'keep recognition on the device': 'createOnDeviceSpeechRecognizer(',
  },
};

const checkSources = files =>
  Object.entries(JOBS).flatMap(([file, jobs]) =>
    Object.entries(jobs).map(([job, call]) => [
      files.code(file).includes(call),
      `${path.basename(file)} does not ${job}.`,
    ])
  );

module.exports = { checkSources };
