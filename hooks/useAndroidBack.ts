import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android Back call `onBack`. While it is null, Back keeps its usual behaviour. */
export function useAndroidBack(onBack: (() => void) | null): void {
  const isEnabled = onBack !== null;
  // The newest listener runs first, so subscribing on each render would take Back from an open dialog.
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
