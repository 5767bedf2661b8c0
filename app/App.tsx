import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { ExportHost } from '@/components/album/ExportHost';
import { CrashMessage } from '@/components/CrashMessage';
import { ToastHost } from '@/components/ToastHost';
import { DialogHost } from '@/components/ui/DialogHost';
import { DARK_THEME, LIGHT_THEME } from '@/constants/themes';
import { AppContext } from '@/hooks/AppContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import type { Services } from '@/services/Services';
import { createAppStore } from '@/store/createAppStore';

import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [context] = useState(() => ({ services, store: createAppStore(services) }));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isStoreLoaded = useStore(context.store, (state) => state.isLoaded);
  const areFontsLoaded = useAppFonts();
  const isReady = isStoreLoaded && areFontsLoaded;

  useEffect(() => context.store.getState().startApp(), [context]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <AppContext value={context}>
        {/* PaperProvider also provides the safe-area context. */}
        <PaperProvider theme={theme}>
          <StatusBar style="auto" />
          <ErrorBoundary FallbackComponent={CrashMessage}>
            <DialogHost>
              <ExportHost>
                <RootNavigator />
              </ExportHost>
            </DialogHost>
          </ErrorBoundary>
          <ToastHost />
        </PaperProvider>
      </AppContext>
    </GestureHandlerRootView>
  );
}
