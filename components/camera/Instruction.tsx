import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../ui/AppText';

export interface InstructionText {
  title: string;
  hint: string;
}

interface InstructionProps extends InstructionText {
  titleVariant: TextVariant;
  isProblem?: boolean;
}

/** The two lines below the picture. Screen readers announce each change. */
export function Instruction({ title, hint, titleVariant, isProblem }: InstructionProps): ReactElement {
  useAnnouncement(`${title}. ${hint}`);

  return (
    <View>
      <AppText role="heading" variant={titleVariant} color={isProblem ? 'errorText' : 'text'} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that the picture keeps its size when a hint wraps.
  hint: { minHeight: 2 * TEXT_VARIANTS.body.lineHeight },
});
