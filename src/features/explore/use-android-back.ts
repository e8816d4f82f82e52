import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a `stepBack`, Android's Back does that instead of leaving the app. */
export function useAndroidBack(stepBack: (() => void) | null): void {
  const isFocused = useIsFocused();
  const onBack = useEffectEvent(() => {
    stepBack?.();
    return stepBack !== null;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => subscription.remove();
  }, [isFocused]);
}
