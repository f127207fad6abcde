const { APP_NAME } = require('./identity');

const MAIN = 'android/app/src/main';
const VIEW = 'android.intent.action.VIEW';
const SCHEMES = ['tel', 'sms', 'whatsapp', 'geo'];
const BACKUP_KINDS = ['cloud-backup', 'device-transfer'];
const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref'];

const withAction = (intents, action) => intents.filter(intent => intent.action[0].name === action);

const viewedData = intents => withAction(intents, VIEW).flatMap(({ data = [] }) => data);

const excludesAllData = section =>
  DATA_DOMAINS.every(domain => section?.exclude?.some(rule => rule.domain === domain));

/** What the app declares to Android, permissions aside. */
const checkAndroidManifest = files => {
  const [manifest] = files.xml(`${MAIN}/AndroidManifest.xml`).manifest;
  const [application] = manifest.application;
  const queries = manifest.queries?.[0].intent ?? [];
  const opened = viewedData(application.activity[0]['intent-filter']);
  const [strings] = files.xml(`${MAIN}/res/values/strings.xml`).resources;
  const [rules] = files.xml(`${MAIN}/res/xml/data_extraction_rules.xml`)['data-extraction-rules'];

  return [
    [
      strings.string.find(({ name }) => name === 'app_name')?.['#text'] === APP_NAME,
      `strings.xml does not name the app ${APP_NAME}.`,
    ],
    ...SCHEMES.map(scheme => [
      viewedData(queries).some(data => data.scheme === scheme),
      `The Android manifest has no query for ${scheme}.`,
    ]),
    [
      withAction(queries, 'android.speech.RecognitionService').length > 0,
      'The Android manifest has no query for the speech recognizer.',
    ],
    [
      opened.some(({ scheme }) => scheme === 'content') &&
        opened.some(({ mimeType }) => mimeType === 'application/zip'),
      'The Android manifest has no VIEW filter for zip files.',
    ],
    [
      application.allowBackup === 'false' &&
        application.dataExtractionRules === '@xml/data_extraction_rules',
      'The Android manifest does not turn backups off.',
    ],
    [
      Boolean(application.receiver?.some(({ name }) => name === '.TimeZoneReceiver')),
      'The Android manifest does not listen for a change of time zone.',
    ],
    ...BACKUP_KINDS.map(kind => [
      excludesAllData(rules[kind]?.[0]),
      `data_extraction_rules.xml does not keep all data out of ${kind}.`,
    ]),
  ];
};

module.exports = { checkAndroidManifest };
