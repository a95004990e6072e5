import { BackHandler } from 'react-native';

/** Calls `onBack` in place of going back, until the function that it returns is called. */
export function guardBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
