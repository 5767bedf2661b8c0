import type { Services } from '@/services/Services';

import { useAppContext } from './AppContext';

export function useServices(): Services {
  return useAppContext().services;
}
