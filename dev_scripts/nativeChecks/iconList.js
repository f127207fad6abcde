const CATALOG = 'ios/TodoAMano/Images.xcassets';
const RES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** A launcher may cut away all but the middle 66 of an adaptive icon's 108 points. */
const ADAPTIVE_SCALE = 0.58;

const ON_ORANGE = { source: 'mark.svg', ground: '#FF9A62' };
const SQUARE = { ...ON_ORANGE, scale: 0.94, isOpaque: true };
const ROUND = { ...ON_ORANGE, scale: 0.85, radius: '50%' };
const LEGACY = { ...ON_ORANGE, scale: 0.86, radius: '20%', margin: '4%' };
const FOREGROUND = { source: 'mark.svg', scale: ADAPTIVE_SCALE };
const MONOCHROME = { source: 'silhouette.svg', scale: ADAPTIVE_SCALE };
const ALERT = { source: 'silhouette.svg', scale: 1.15 };

const icon = (file, size, look) => ({ file, size, ...look });

/** Every picture in the native projects: drawIcons.js draws them, and the checks look for them. */
const ICONS = [
  icon(`${CATALOG}/AppIcon.appiconset/AppIcon.png`, 1024, SQUARE),
  icon(`${CATALOG}/LaunchIcon.imageset/LaunchIcon@2x.png`, 320, ROUND),
  icon(`${CATALOG}/LaunchIcon.imageset/LaunchIcon@3x.png`, 480, ROUND),
  icon(`${RES}/drawable-xxxhdpi/launch_icon.png`, 960, FOREGROUND),
  ...Object.entries(DENSITIES).flatMap(([density, factor]) => [
    icon(`${RES}/mipmap-${density}/ic_launcher.png`, 48 * factor, LEGACY),
    icon(`${RES}/mipmap-${density}/ic_launcher_foreground.png`, 108 * factor, FOREGROUND),
    icon(`${RES}/mipmap-${density}/ic_launcher_monochrome.png`, 108 * factor, MONOCHROME),
    icon(`${RES}/drawable-${density}/ic_notification.png`, 24 * factor, ALERT),
  ]),
];

module.exports = { CATALOG, ICONS, RES };
