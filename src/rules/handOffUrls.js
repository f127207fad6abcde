/** Each takes `{ number, text, isIos }`. The person's text is always encoded, so it stays text. */
const URLS = {
  call: ({ number }) => `tel:${number.replace('#', '%23')}`,
  faceTime: ({ number }) => `facetime://${number}`,
  sms: ({ number, text, isIos }) =>
    `sms:${number}${isIos ? '&' : '?'}body=${encodeURIComponent(text)}`,
  whatsApp: ({ number, text }) =>
    `whatsapp://send?phone=${number.replace('+', '')}&text=${encodeURIComponent(text)}`,
  directions: ({ text, isIos }) =>
    `${isIos ? 'maps://?daddr=' : 'geo:0,0?q='}${encodeURIComponent(text)}`,
};

export const handOffUrl = ({ kind, ...details }) => URLS[kind](details);
