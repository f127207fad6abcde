import { createTapGuard } from './createTapGuard';

const tap = (timeStamp, pageY) => ({ timeStamp, nativeEvent: { pageX: 100, pageY } });

it.each([
  ['soon after and close by', tap(300, 110), true],
  ['later', tap(600, 100), false],
  ['somewhere else', tap(300, 170), false],
  ['made by a screen reader', { timeStamp: 300, nativeEvent: {} }, false],
])('judges a press that is %s', (_, second, isSecondTap) => {
  const guard = createTapGuard(30);
  guard.isSecondTap(tap(0, 100));

  expect(guard.isSecondTap(second)).toBe(isSecondTap);
});
