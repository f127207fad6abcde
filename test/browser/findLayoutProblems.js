/** Runs inside the page, so it can use nothing from outside its own body. */
const findLayoutProblems = () => {
  const app = document.getElementById('app');
  const frame = app.getBoundingClientRect();
  const inFront = selector =>
    [...app.querySelectorAll(selector)].filter(
      element => !element.closest('[aria-hidden=true]') && element.checkVisibility()
    );
  const nameOf = element => element.ariaLabel ?? element.textContent.slice(0, 40);
  const scrollerOf = element =>
    element === app || getComputedStyle(element).overflowY === 'auto'
      ? element
      : scrollerOf(element.parentElement);

  const texts = inFront('[dir=auto]:not(input, textarea)').map(element => ({
    element,
    box: element.getBoundingClientRect(),
    scroller: scrollerOf(element),
  }));

  const isInside = (inner, outer) => inner.left >= outer.left - 1 && inner.right <= outer.right + 1;
  const isCut = ({ element, box }) =>
    element.scrollWidth > element.clientWidth + 1 ||
    element.scrollHeight > element.clientHeight + 1 ||
    !isInside(box, frame) ||
    !isInside(box, element.parentElement.getBoundingClientRect());

  const overlap = (a, b) =>
    a.scroller === b.scroller &&
    Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left) > 1 &&
    Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top) > 1;
  const overlapsLater = (text, index) => texts.slice(index + 1).some(other => overlap(text, other));

  // Seven days of 56 do not fit across a phone, so a calendar's days need only be 44 wide.
  const isSmall = element => {
    const { width, height } = element.getBoundingClientRect();
    const isCalendarDay = /^\d\d?\W*$/.test(element.textContent);
    return height < 55.5 || width < (isCalendarDay ? 44 : 55.5);
  };
  const targets = inFront(
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]'
  );

  const scrollers = new Set([document.documentElement, ...texts.map(({ scroller }) => scroller)]);
  const scrollsSideways = element => element.scrollWidth > element.clientWidth + 1;

  return [
    ...texts.filter(isCut).map(({ element }) => `Cut text: ${nameOf(element)}`),
    ...texts.filter(overlapsLater).map(({ element }) => `Overlapping text: ${nameOf(element)}`),
    ...targets.filter(isSmall).map(element => `Small target: ${nameOf(element)}`),
    ...[...scrollers].filter(scrollsSideways).map(() => 'The page scrolls sideways'),
    ...(app.textContent.match(/\{\{\w+|undefined|\b[a-z]+\.[a-z]\w+/g) ?? []).map(
      text => `Unfinished string: ${text}`
    ),
  ];
};

module.exports = { findLayoutProblems };
