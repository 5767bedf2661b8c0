import { useTheme } from 'react-native-paper';

import type { Colors } from '@/constants/colors';
import type { AppTheme } from '@/constants/themes';

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}
