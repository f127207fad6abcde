import { NativeModules } from 'react-native';

/**
 * The native halves of the device libraries. An adapter's test runs the library's real JavaScript,
 * with its checks and defaults, and looks at what reaches these.
 */
const nativeModule = (methods, constants = {}) => ({
  ...Object.fromEntries(
    `addListener removeListeners ${methods}`
      .split(/\s+/)
      .map(name => [name, jest.fn(async () => {})])
  ),
  ...constants,
  getConstants: () => constants,
});

Object.assign(NativeModules, {
  NotifeeApiModule: nativeModule(
    `createChannel createTriggerNotification cancelAllNotifications cancelAllNotificationsWithIds
    getNotificationSettings isChannelBlocked`,
    { ANDROID_API_LEVEL: 34 }
  ),
  RNBridgeModule: nativeModule(
    `postLocalNotification cancelLocalNotification cancelAllLocalNotifications setCategories
    removeDeliveredNotifications removeAllDeliveredNotifications getInitialNotification
    finishHandlingAction finishPresentingNotification requestPermissions`
  ),
  RNCDatePicker: nativeModule('open'),
  RNCMaterialDatePicker: nativeModule('open'),
  RNCMaterialTimePicker: nativeModule('open'),
  RNCTimePicker: nativeModule('open'),
  RNAsyncStorage: nativeModule('getValues setValues'),
  RNDeviceInfo: nativeModule('addListener'),
  RNEventEmitter: nativeModule('addListener'),
  RNFSManager: nativeModule(
    'exists read readDir unlink mkdir readFile writeFile moveFile copyFile',
    {
      RNFSDocumentDirectoryPath: '/documents',
      RNFSCachesDirectoryPath: '/cache',
    }
  ),
  ImagePicker: nativeModule('launchCamera launchImageLibrary'),
  RNCalendarEvents: nativeModule(
    'requestPermissions findCalendars findById findEventById saveEvent'
  ),
  Transcriber: nativeModule('isAvailable transcribe'),
  Sound: nativeModule(
    `setSubscriptionDuration startRecorder stopRecorder addRecordBackListener
    removeRecordBackListener startPlayer stopPlayer seekToPlayer addPlayBackListener
    removePlayBackListener addPlaybackEndListener removePlaybackEndListener`
  ),
  RNZipArchive: nativeModule('zipFolder listContents unzip'),
  RNShare: nativeModule('open isBase64File'),
  HtmlToPdf: nativeModule('convert'),
  ReactNativeKCKeepAwake: nativeModule('activate deactivate'),
  RNPermissions: nativeModule('checkNotifications requestNotifications request openSettings'),
});
