const { CATALOG, ICONS, RES } = require('./iconList');

const PNG_WIDTH_OFFSET = 16;
const PNG_COLOR_TYPE_OFFSET = 25;
const RGB = 2;
const RGBA = 6;

/** The App Store refuses an icon with alpha, and Android draws one without it as a square. */
const checkIcon = (files, { file, size, isOpaque }) => {
  if (!files.exists(file)) return [[false, `${file} is missing.`]];
  const png = files.bytes(file);

  return [
    [png.readUInt32BE(PNG_WIDTH_OFFSET) === size, `${file} is not ${size} pixels wide.`],
    [
      png[PNG_COLOR_TYPE_OFFSET] === (isOpaque ? RGB : RGBA),
      `${file} ${isOpaque ? 'has' : 'lacks'} an alpha channel.`,
    ],
  ];
};

/** The icons and launch screens of both projects. */
const checkPictures = files => {
  const resource = file => files.xml(`${RES}/${file}`);
  const [adaptiveIcon] = resource('mipmap-anydpi-v26/ic_launcher.xml')['adaptive-icon'];
  const [shrinking] = resource('raw/app_todoamano_keep.xml').resources;
  const [styles] = resource('values/styles.xml').resources;
  const [nightColors] = resource('values-night/colors.xml').resources;
  const pageColors = files.json(`${CATALOG}/Page.colorset/Contents.json`).colors;

  return [
    ...ICONS.flatMap(icon => checkIcon(files, icon)),
    ...['background', 'foreground', 'monochrome'].map(layer => [
      adaptiveIcon[layer],
      `The adaptive icon has no ${layer} layer.`,
    ]),
    [
      shrinking.keep?.includes('@drawable/ic_notification'),
      'The alert icon is not kept from resource shrinking.',
    ],
    [styles.style.some(({ name }) => name === 'LaunchTheme'), 'Android has no launch screen.'],
    [nightColors.color.some(({ name }) => name === 'page'), 'Android has no dark launch screen.'],
    [
      pageColors.some(({ appearances }) => appearances?.[0].value === 'dark'),
      'iOS has no dark launch screen.',
    ],
  ];
};

module.exports = { checkPictures };
