import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` for Android's back button, in place of navigating back. `null` disables it. */
export function useBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || onPress === null) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
