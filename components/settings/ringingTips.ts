import type { IconName } from '../ui/Icon';

interface RingingTip {
  icon: IconName;
  title: string;
  message: string;
}

/** Applies in notification mode. */
export const SILENT_MODE_TIP: RingingTip = {
  icon: 'volume-mute',
  title: 'Turn silent mode off before bed',
  message: 'Your alarms arrive as notifications, which only vibrate on silent.',
};

/** Applies on iOS, where the alarms of a hidden or locked app fail with no error. */
export const HIDDEN_APP_TIP: RingingTip = {
  icon: 'eye-off',
  title: "Don't hide or lock Pandawn",
  message: "iPhone won't ring the alarms of an app that is hidden or needs Face ID to open.",
};
