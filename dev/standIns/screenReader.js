export const screenReader = {
  announce: text => document.ariaNotify?.(text),
  /** In a browser this is also the keyboard's focus, so it is not taken from someone typing. */
  focus: element => {
    if (!element || document.activeElement.matches('input, textarea')) return;
    if (element.tabIndex < 0) element.setAttribute('tabindex', '-1');
    element.focus({ preventScroll: true, focusVisible: false });
  },
};
