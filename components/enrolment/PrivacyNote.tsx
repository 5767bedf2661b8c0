import type { ReactElement } from 'react';

import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';

import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

/** A small phone gets one line, which leaves more height for the oval. */
export function PrivacyNote(): ReactElement {
  return useIsSmallPhone() ? (
    <AppText variant="detailBold" color="successText" align="center">
      No photo is kept, only numbers.
    </AppText>
  ) : (
    <Notice
      kind="info"
      icon="shield-checkmark"
      message="No photo is kept, only numbers that describe your face."
    />
  );
}
