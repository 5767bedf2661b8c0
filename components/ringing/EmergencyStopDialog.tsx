import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { TINTS } from '@/constants/colors';
import { CORNERS, OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { FONTS, TEXT_VARIANTS } from '@/constants/typography';
import { EMERGENCY_SENTENCE, matchesEmergencySentence } from '@/domain/ringing/emergencyStop';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { DialogCard } from '../ui/DialogCard';
import { FieldError } from '../ui/FieldError';
import { TextButton } from '../ui/TextButton';

interface EmergencyStopDialogProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

export function EmergencyStopDialog({ onConfirm, onDismiss }: EmergencyStopDialogProps): ReactElement {
  const colors = useColors();
  const [typedText, setTypedText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isMatching = matchesEmergencySentence(typedText);
  const hasError = wasSubmitted && !isMatching;

  function submitSentence(): void {
    setWasSubmitted(true);
    if (isMatching) onConfirm();
  }

  return (
    <Dialog onDismiss={onDismiss}>
      {/* The buttons scroll: above a keyboard, pinned ones would leave no room for the sentence. */}
      <DialogCard title="Stop without a photo?">
        <AppText color="textSecondary" align="center">
          It will count as missed. Type this:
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
          // Uncontrolled, so that typing never waits for the JavaScript thread, which is analyzing frames.
          onChangeText={setTypedText}
          onSubmitEditing={submitSentence}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          selectionColor={colors.progress}
          autoComplete="off"
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          style={[
            styles.input,
            { color: colors.text, borderColor: hasError ? colors.errorText : colors.outline },
          ]}
        />
        {hasError && <FieldError message="That's not quite it. Check each word." />}
        <Button variant="destructive" label="Stop alarm" onPress={submitSentence} />
        <TextButton label="Keep trying" onPress={onDismiss} />
      </DialogCard>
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
