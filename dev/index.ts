import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Each entry throws if the other platform loads it. */
if (Platform.OS === 'web') require('./browserEntry');
else require('./phoneEntry');
