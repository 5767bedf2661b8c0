import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { REPEAT_MODES } from '@/domain/alarms/alarm';
import { toggleWeekday } from '@/domain/alarms/editing';
import { getRepeatDays, REPEAT_NAMES, type RepeatRule } from '@/domain/alarms/repeat';

import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { WeekdayPicker } from './WeekdayPicker';

interface RepeatFieldProps {
  rule: RepeatRule;
  hasError: boolean;
  onChange: (rule: RepeatRule) => void;
}

/** On a narrower screen the chips form rows of three and two. */
const SINGLE_ROW_MIN_SCREEN_WIDTH = 375;

export function RepeatField({ rule, hasError, onChange }: RepeatFieldProps): ReactElement {
  const hasTwoRows = useSafeAreaFrame().width < SINGLE_ROW_MIN_SCREEN_WIDTH;
  const days = getRepeatDays(rule);

  return (
    <Section title="Repeat">
      <View role="radiogroup" style={styles.modes}>
        {REPEAT_MODES.map((repeat) => (
          <View key={repeat} style={[styles.mode, hasTwoRows && styles.wideMode]}>
            <Chip
              label={REPEAT_NAMES[repeat]}
              isSelected={repeat === rule.repeat}
              onPress={() => onChange({ repeat, days })}
            />
          </View>
        ))}
      </View>
      <WeekdayPicker selectedDays={days} onToggle={(weekday) => onChange(toggleWeekday(rule, weekday))} />
      {hasError && <FieldError message="Choose at least one day." />}
    </Section>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  mode: { flexGrow: 1 },
  wideMode: { minWidth: '30%' },
});
