import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CORNERS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { countLabelGraphemes, MAX_LABEL_GRAPHEMES } from '@/domain/alarms/label';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';

interface LabelFieldProps {
  label: string;
  hasError: boolean;
  onChange: (label: string) => void;
  onFocus: () => void;
}

/** Pasting can put these into a single-line input. */
const LINE_BREAKS = /[\r\n]+/g;

export function LabelField({ label, hasError, onChange, onFocus }: LabelFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus();
  }

  return (
    <View style={styles.container}>
      <Card
        variant="flat"
        style={[
          styles.field,
          isFocused && { borderColor: colors.text },
          hasError && { borderColor: colors.errorText },
        ]}
      >
        <AppText aria-hidden variant="section">
          Label
        </AppText>
        <View style={styles.inputLine}>
          <TextInput
            aria-label="Label"
            accessibilityHint={`Up to ${MAX_LABEL_GRAPHEMES} characters`}
            value={label}
            onChangeText={(text) => onChange(text.replace(LINE_BREAKS, ' '))}
            onFocus={handleFocus}
            onBlur={() => setIsFocused(false)}
            placeholder="Work, gym, nap…"
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.progress}
            enterKeyHint="done"
            maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
            style={[styles.input, { color: colors.text }]}
          />
          <AppText variant="detail" color={hasError ? 'errorText' : 'textSecondary'}>
            {countLabelGraphemes(label)}/{MAX_LABEL_GRAPHEMES}
          </AppText>
        </View>
      </Card>
      {hasError && <FieldError message={`Keep it to ${MAX_LABEL_GRAPHEMES} characters or fewer.`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  field: {
    ...CORNERS.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 0,
  },
  // With large text the input wraps below its name.
  inputLine: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The card's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
