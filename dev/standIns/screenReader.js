export const screenReader = {
  announce: text => document.ariaNotify?.(text),
  focus: element => {
    if (!element || element.parentElement.contains(document.activeElement)) return;
    element.setAttribute('tabindex', '-1');
    element.focus({ preventScroll: true, focusVisible: false });
  },
};
