import { SILENT_MODE_TIP } from '@/components/settings/ringingTips';
import type { AppState } from '@/store/AppState';
import { selectIsFaceEnrolled } from '@/store/faceSlice';

import type { Banner, BannerActions } from './Banner';

export function findEnrolmentBanner(state: AppState, actions: BannerActions): Banner | null {
  if (selectIsFaceEnrolled(state)) return null;
  return {
    kind: 'warning',
    icon: 'happy-outline',
    title: 'Let your panda learn your face',
    message: "Until then, anyone's V-sign stops your alarm.",
    onPress: () => actions.navigation.navigate('FaceEnrolment'),
  };
}

export function findSilentModeBanner({ settings }: AppState): Banner | null {
  return settings.alarmMode === 'notification' ? { kind: 'warning', ...SILENT_MODE_TIP } : null;
}

export function findPracticeBanner(state: AppState, actions: BannerActions): Banner | null {
  const hasWakePhoto = state.photoRanges.length > 0;
  if (state.settings.practiceInvitationDone || hasWakePhoto) return null;
  return {
    kind: 'info',
    icon: 'sparkles',
    title: 'Have a go first',
    message: 'Tap to practise your V-sign. Nothing rings and no photo is kept.',
    onPress: () => actions.navigation.navigate('Practice'),
    onDismiss: () => state.updateSettings({ practiceInvitationDone: true }),
  };
}
