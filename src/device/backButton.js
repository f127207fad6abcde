import { BackHandler } from 'react-native';

export const backButton = {
  /** Takes Android's back away from the page underneath. Returns a way to give it back. */
  intercept: listener => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
