import { darkColors, lightColors } from './colors';

/** Relative luminance and contrast ratio, as WCAG 2 defines them. */
const luminance = hex => {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...pair) =>
  (Math.max(...pair.map(luminance)) + 0.05) / (Math.min(...pair.map(luminance)) + 0.05);

const GROUNDS = ['page', 'card', 'cardHeader'];

const onEveryGround = names => names.flatMap(name => GROUNDS.map(ground => [name, ground]));

const TEXT_PAIRS = [
  ...onEveryGround(['text', 'soft', 'primary', 'success', 'info', 'error']),
  ['onMain', 'mainFill'],
  ['onSos', 'sosFill'],
  ['notice', 'noticeFill'],
  ['onBar', 'barFill'],
  ['barAction', 'barFill'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_, colors) => {
  it.each(TEXT_PAIRS)('holds %s on %s at 7:1', (text, ground) => {
    expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(7);
  });

  it.each(onEveryGround(['outline', 'mainEdge', 'sosEdge', 'accent']))(
    'holds the line %s on %s at 3:1',
    (line, ground) => {
      expect(contrast(colors[line], colors[ground])).toBeGreaterThanOrEqual(3);
    }
  );
});
