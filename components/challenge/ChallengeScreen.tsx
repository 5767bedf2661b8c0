import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { CameraSession } from '@/hooks/camera/useCamera';
import type { ChallengeListeners } from '@/hooks/camera/useChallenge';
import { useAppStore } from '@/hooks/useAppStore';

import { CameraPermissionScreen } from '../camera/CameraPermissionScreen';
import { LightScreen } from '../camera/LightScreen';
import { RetryButton } from '../camera/RetryButton';
import { ChallengeView } from './ChallengeView';
import { Footnote } from './Footnote';

interface ChallengeScreenProps extends ChallengeListeners {
  camera: CameraSession;
  isTwoHand: boolean;
  /** Says what the camera is needed for, while its permission is missing. */
  permissionMessage: string;
  header?: ReactNode;
  footnote: ReactNode;
  /** Hidden while the camera permission is missing. */
  footer: ReactNode;
  /** Shown above the picture. */
  children?: ReactNode;
}

/** The V-sign check that Ringing and Practice share. */
export function ChallengeScreen({
  camera,
  isTwoHand,
  permissionMessage,
  header,
  footnote,
  footer,
  children,
  ...listeners
}: ChallengeScreenProps): ReactElement {
  const faceProfile = useAppStore((state) => state.faceProfile);

  if (!camera.hasPermission) {
    return (
      <CameraPermissionScreen header={header} message={permissionMessage}>
        {children}
      </CameraPermissionScreen>
    );
  }

  const faultFooter = (
    <>
      <RetryButton camera={camera} />
      {footer}
    </>
  );

  return (
    <LightScreen header={header} footer={camera.fault ? faultFooter : footer}>
      {children}
      <ChallengeView
        camera={camera}
        challenge={{ ownerSignatures: faceProfile?.signatures ?? [], requiredVSignCount: isTwoHand ? 2 : 1 }}
        {...listeners}
      />
      {!camera.fault && (
        <View style={styles.footnotes}>
          {isTwoHand && (
            <Footnote icon="phone-portrait-outline" text="Two hands: stand the phone up" tint={TINTS.lilac} />
          )}
          {!faceProfile && (
            <Footnote icon="people-outline" text="Anyone's V-sign counts" tint={TINTS.peach} />
          )}
          {footnote}
        </View>
      )}
    </LightScreen>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: SPACING.xs, marginTop: -SPACING.sm },
});
