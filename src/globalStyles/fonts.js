export const REGULAR_FONT = 'RobotoSlab-Regular';
const BOLD_FONT = 'RobotoSlab-Bold';

/** Uncapped, the app's scale and the phone's would multiply to seven times. */
export const TEXT_VARIANTS = {
  title: { fontFamily: BOLD_FONT, base: 32, cap: 60 },
  heading: { fontFamily: BOLD_FONT, base: 24, cap: 60 },
  large: { fontFamily: REGULAR_FONT, base: 24, cap: 53 },
  strong: { fontFamily: BOLD_FONT, base: 20, cap: 53 },
  body: { fontFamily: REGULAR_FONT, base: 20, cap: 53 },
  tab: { fontFamily: REGULAR_FONT, base: 16, cap: 22 },
  currentTab: { fontFamily: BOLD_FONT, base: 16, cap: 22 },
};

/** Text gives up at most this much of its size to keep a long word whole. */
const SMALLEST_FIT = 0.55;

export const fontSizeOf = (variant, scale) =>
  Math.min(TEXT_VARIANTS[variant].base * scale, TEXT_VARIANTS[variant].cap);

/** A letter's width in Roboto Slab Bold, rounded up, as a share of the font size. */
const letterWidth = letter => {
  if (/[iíjlrtfI.,:;]/.test(letter)) return 0.38;
  if (/[mwMW]/.test(letter)) return 0.98;
  return /[A-Z]/.test(letter) ? 0.76 : 0.59;
};

const wordWidth = word => [...word].reduce((sum, letter) => sum + letterWidth(letter), 0);

/** A medicine's name is easier to read a little smaller than broken across two lines. */
export const fitLongestWord = (text, fontSize, room) => {
  const longWords = text.split(/\s/).filter(word => word.length * fontSize > room);
  const fitted = Math.floor(room / Math.max(0, ...longWords.map(wordWidth)));
  const smallest = Math.max(fontSize * SMALLEST_FIT, TEXT_VARIANTS.body.base);
  return fitted < fontSize && fitted >= smallest ? fitted : fontSize;
};
