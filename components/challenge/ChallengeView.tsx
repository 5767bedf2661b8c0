import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import type { CameraSession } from '@/hooks/camera/useCamera';
import { type ChallengeListeners, useChallenge } from '@/hooks/camera/useChallenge';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';
import { useColors } from '@/hooks/useColors';
import type { Challenge } from '@/recognition/challenge/verdict';

import { CameraFaultMessage } from '../camera/CameraFaultMessage';
import { CameraFeed } from '../camera/CameraFeed';
import { getRaisedStyle } from '../ui/outlineStyles';
import { ChallengeStatusLine } from './ChallengeStatusLine';
import { Checklist } from './Checklist';
import { ProgressRing } from './ProgressRing';

interface ChallengeViewProps extends ChallengeListeners {
  camera: CameraSession;
  challenge: Challenge;
}

const RING_SIZE = { regular: 96, smallPhone: 64 };
const CORNER_RADIUS = 38;

/** The picture, ring and status. A camera frame re-renders nothing outside this component. */
export function ChallengeView({ camera, challenge, ...listeners }: ChallengeViewProps): ReactElement {
  const colors = useColors();
  const ringSize = useIsSmallPhone() ? RING_SIZE.smallPhone : RING_SIZE.regular;
  const { feedback, consumer } = useChallenge(challenge, listeners);

  return (
    <View style={styles.container}>
      <View style={[styles.outline, getRaisedStyle(colors)]}>
        <View style={styles.clip}>
          <CameraFeed camera={camera} consumer={consumer}>
            <Checklist challenge={challenge} feedback={feedback} />
          </CameraFeed>
        </View>
      </View>
      {camera.fault ? (
        <CameraFaultMessage fault={camera.fault} />
      ) : (
        <>
          <View style={[styles.ring, { marginTop: -ringSize / 2 - SPACING.md }]}>
            <ProgressRing
              size={ringSize}
              holdStartedAtMs={feedback?.holdStartedAtMs ?? null}
              isLoading={feedback === null}
            />
          </View>
          <ChallengeStatusLine feedback={feedback} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.md },
  outline: { flexGrow: 1, borderRadius: CORNER_RADIUS },
  clip: { flexGrow: 1, borderRadius: CORNER_RADIUS - OUTLINE_WIDTH, overflow: 'hidden' },
  ring: { alignSelf: 'center', marginBottom: -SPACING.sm },
});
