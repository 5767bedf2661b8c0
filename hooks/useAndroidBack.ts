import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android Back call `onBack`. While it is null, Back keeps its usual behaviour. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (onBack === null) return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
