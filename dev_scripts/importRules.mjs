/** Imports run one way: a layer may import only from its own row and the rows after it. */
const LAYERS = [
  ['navigation'],
  ['pages'],
  ['hooks'],
  ['actions'],
  ['documents'],
  ['reducers', 'selectors', 'database'],
  ['localization'],
  ['rules'],
];

const inSrc = folders => folders.map(folder => `./src/${folder}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: inSrc(layer),
  from: inSrc(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports run one way. See docs/architecture.md.',
}));

export const zones = [
  ...layerZones,
  {
    target: inSrc(['widgets', 'context', 'globalStyles']),
    from: inSrc(['navigation', 'pages', 'hooks', 'actions', 'reducers', 'selectors', 'database']),
    message: 'Shared UI takes props and never touches the store.',
  },
  {
    target: inSrc(LAYERS.slice(3).flat()),
    from: inSrc(['widgets', 'context']),
    message: 'Logic knows nothing of the screen.',
  },
  {
    target: ['./src/!(device)/**', './src/*.js', './dev/**'],
    from: './src/device',
    message: 'Only index.js imports the real device.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './dev_scripts', './test'],
    message: 'Shipped code knows nothing of the preview or the tests.',
  },
];

/** Libraries with native code, which only an adapter in src/device may import. */
export const nativeLibraries = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@sayem314/react-native-keep-awake',
  'react-native-calendar-events',
  'react-native-device-info',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-nitro-sound',
  'react-native-notifications',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
].map(name => ({ name, message: 'Reach it through an adapter in src/device.' }));
