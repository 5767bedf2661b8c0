import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';

import { getFrame } from '@/constants/frames';
import { useAppStore } from '@/hooks/useAppStore';
import { selectFeatureAccess } from '@/store/membershipSlice';
import { selectActiveFrameId } from '@/store/photos/selectors';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';

export function PhotoSection(): ReactElement {
  const navigation = useNavigation();
  const now = useAppStore((state) => state.now);
  const enrolledAt = useAppStore((state) => state.faceProfile?.enrolledAt);
  const { frames: hasFrames } = useAppStore(selectFeatureAccess);
  const frameName = getFrame(useAppStore(selectActiveFrameId)).name;

  return (
    <Section title="Your wake-up photo">
      <RowGroup>
        <Row
          icon="happy-outline"
          title={enrolledAt ? 'Re-enrol face' : 'Enrol your face'}
          detail={enrolledAt ? undefined : "Until then, anyone's V-sign works"}
          value={
            enrolledAt && renderValue(format(enrolledAt, isSameYear(enrolledAt, now) ? 'd MMM' : 'MMM yyyy'))
          }
          onPress={() => navigation.navigate('FaceEnrolment')}
        />
        <Row
          icon="image-outline"
          title="Photo frame"
          value={hasFrames ? renderValue(frameName) : <Tag icon="lock-closed" label="SVIP" />}
          onPress={() => navigation.navigate('FrameChooser')}
        />
      </RowGroup>
    </Section>
  );
}

function renderValue(text: string): ReactElement {
  return (
    <AppText variant="detail" color="textSecondary">
      {text}
    </AppText>
  );
}
