import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNERS, SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface FootnoteProps {
  icon: IconName;
  text: string;
  /** One of `TINTS`. */
  tint: string;
}

export const FOOTNOTE_HEIGHT = 32;

export function Footnote({ icon, text, tint }: FootnoteProps): ReactElement {
  return (
    <View style={[styles.footnote, { backgroundColor: tint }]}>
      <Icon name={icon} size={18} />
      <AppText variant="detailBold" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    ...CORNERS.control,
    minHeight: FOOTNOTE_HEIGHT,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
