const DOUBLE_TAP_TIME = 500;

/**
 * Tells the second half of a double tap: a press soon after the last one and within `radius` of it.
 * It must do nothing, because by then another page or button may be under the finger.
 */
export const createTapGuard = radius => {
  let last = null;

  return {
    isSecondTap: ({ timeStamp, nativeEvent }) => {
      const { pageX, pageY } = nativeEvent ?? {};
      // A screen reader or a keyboard presses with no position.
      if (!pageX) return false;
      const isSecond =
        last !== null &&
        timeStamp - last.timeStamp < DOUBLE_TAP_TIME &&
        Math.hypot(pageX - last.pageX, pageY - last.pageY) <= radius;
      if (!isSecond) last = { timeStamp, pageX, pageY };
      return isSecond;
    },
  };
};
