/** Escape plays Android's back button on a sheet. */
export const backButton = {
  intercept: listener => {
    const onKey = ({ key }) => key === 'Escape' && listener();
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  },
};
