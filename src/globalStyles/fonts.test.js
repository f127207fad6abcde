import { fitLongestWord, fontSizeOf } from './fonts';

it('stops body text at 53 and titles at 60', () => {
  expect([fontSizeOf('body', 7), fontSizeOf('title', 7)]).toEqual([53, 60]);
});

it('leaves text alone when its words fit', () => {
  expect(fitLongestWord('media pastilla', 40, 320)).toBe(40);
});

it('makes a long name smaller to keep it whole', () => {
  expect(fitLongestWord('Hidroclorotiazida', 48, 320)).toBe(36);
});

it('lets a word break rather than become small', () => {
  expect(fitLongestWord('a'.repeat(60), 48, 320)).toBe(48);
});
