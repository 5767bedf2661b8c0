import { createContext, use } from 'react';

import type { Services } from '@/services/Services';
import type { AppStore } from '@/store/createAppStore';

interface AppContextValue {
  services: Services;
  store: AppStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (context === null) throw new Error('useAppContext was called outside App');
  return context;
}
