import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { TINTS } from '@/constants/colors';
import { CORNERS, OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { FONTS, TEXT_VARIANTS } from '@/constants/typography';
import { EMERGENCY_SENTENCE, matchesEmergencySentence } from '@/domain/ringing/emergencyStop';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { TextButton } from '../ui/TextButton';

interface EmergencyStopDialogProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

const MISMATCH_MESSAGE = "That's not quite the sentence. Check each word.";

export function EmergencyStopDialog({ onConfirm, onDismiss }: EmergencyStopDialogProps): ReactElement {
  const colors = useColors();
  const [typedText, setTypedText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isMatching = matchesEmergencySentence(typedText);
  const error = wasSubmitted && !isMatching ? MISMATCH_MESSAGE : null;
  useAnnouncement(error);

  function submitSentence(): void {
    setWasSubmitted(true);
    if (isMatching) onConfirm();
  }

  return (
    <Dialog title="Stop without a photo?" onDismiss={onDismiss}>
      <AppText color="textSecondary" align="center">
        This alarm will count as missed. To stop it, type this sentence.
      </AppText>
      <Card variant="flat" tint={TINTS.yellow} style={styles.sentence}>
        <AppText variant="bodyBold" align="center">
          {EMERGENCY_SENTENCE}
        </AppText>
      </Card>
      <TextInput
        aria-label="Type the sentence"
        placeholder="Type the sentence"
        placeholderTextColor={colors.textSecondary}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={submitSentence}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoComplete="off"
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        style={[styles.input, { color: colors.text, borderColor: error ? colors.errorText : colors.outline }]}
      />
      {error && (
        <AppText variant="detailBold" color="errorText">
          {error}
        </AppText>
      )}
      <Button variant="destructive" label="Stop alarm" onPress={submitSentence} />
      <TextButton label="Keep trying" onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  sentence: { padding: SPACING.md },
  input: {
    ...CORNERS.control,
    minHeight: 72,
    padding: SPACING.md,
    borderWidth: OUTLINE_WIDTH,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    textAlignVertical: 'top',
  },
});
