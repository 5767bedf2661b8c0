import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import { TEXT_VARIANTS } from '@/constants/typography';
import {
  enterHour,
  enterMinute,
  isHourComplete,
  parseTimeEntry,
  type TimeEntry,
  type TimeUnit,
} from '@/domain/timeEntry';
import { useColors } from '@/hooks/useColors';

import { FieldError } from '../ui/FieldError';
import { TimeUnitRow } from './TimeUnitRow';
import { getTimeUnitStyle } from './timeUnitStyle';

interface KeyboardTimePickerProps {
  entry: TimeEntry;
  onChange: (entry: TimeEntry) => void;
  onSubmit: () => void;
}

const DIGIT_COUNT = 2;

export function KeyboardTimePicker({ entry, onChange, onSubmit }: KeyboardTimePickerProps): ReactElement {
  const colors = useColors();
  const minuteInputRef = useRef<TextInput>(null);
  const [activeUnit, setActiveUnit] = useState<TimeUnit>('hour');
  // A focused field starts empty, with its value as the placeholder. iOS applies `selectTextOnFocus` only to a
  // call of `focus()`, so after `autoFocus` or a tap a full field would refuse every digit.
  const [isAwaitingInput, setIsAwaitingInput] = useState(true);
  const { invalidUnit } = parseTimeEntry(entry);

  function handleFocus(unit: TimeUnit): void {
    setActiveUnit(unit);
    setIsAwaitingInput(true);
  }

  function handleTextChange(unit: TimeUnit, text: string): void {
    setIsAwaitingInput(false);
    onChange(unit === 'hour' ? enterHour(entry, text) : enterMinute(entry, text));
    if (unit === 'hour' && isHourComplete(entry, text)) minuteInputRef.current?.focus();
  }

  function renderUnit(unit: TimeUnit, label: string): ReactElement {
    const isActive = unit === activeUnit;
    return (
      <View
        style={[
          getTimeUnitStyle(colors, isActive),
          unit === invalidUnit && { borderColor: colors.errorText },
        ]}
      >
        <TextInput
          ref={unit === 'minute' ? minuteInputRef : null}
          aria-label={label}
          value={isActive && isAwaitingInput ? '' : entry[unit]}
          placeholder={isAwaitingInput ? entry[unit] : undefined}
          placeholderTextColor={LIGHT_COLORS.textSecondary}
          onChangeText={(text) => handleTextChange(unit, text)}
          onFocus={() => handleFocus(unit)}
          onSubmitEditing={onSubmit}
          autoFocus={unit === 'hour'}
          selectTextOnFocus
          inputMode="numeric"
          maxLength={DIGIT_COUNT}
          allowFontScaling={false}
          selectionColor={colors.successFill}
          style={[styles.input, { color: isActive ? colors.onPrimary : colors.text }]}
        />
      </View>
    );
  }

  return (
    <>
      <TimeUnitRow
        renderUnit={renderUnit}
        period={entry.period}
        onPeriodChange={(period) => onChange({ ...entry, period })}
      />
      {invalidUnit === 'hour' && (
        <FieldError message={`Enter an hour from ${entry.period ? '1 to 12' : '0 to 23'}.`} />
      )}
      {invalidUnit === 'minute' && <FieldError message="Enter minutes from 0 to 59." />}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    padding: 0,
    fontFamily: TEXT_VARIANTS.cardTime.fontFamily,
    fontSize: TEXT_VARIANTS.cardTime.fontSize,
    textAlign: 'center',
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
