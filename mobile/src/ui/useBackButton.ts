import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` for Android's back button, in place of navigating back. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
