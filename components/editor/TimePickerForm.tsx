import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ClockTime } from '@/domain/clockTime';
import { parseTimeEntry, type TimeEntry, toTimeEntry } from '@/domain/timeEntry';
import { useAppStore } from '@/hooks/useAppStore';

import { Button } from '../ui/Button';
import { DialogCard } from '../ui/DialogCard';
import { RoundButton } from '../ui/RoundButton';
import { TextButton } from '../ui/TextButton';
import { DialTimePicker } from './DialTimePicker';
import { KeyboardTimePicker } from './KeyboardTimePicker';

interface TimePickerFormProps {
  initialTime: ClockTime;
  onConfirm: (time: ClockTime) => void;
  onCancel: () => void;
}

/** The content of the time dialog. It holds the state, because props cross a portal one render late. */
export function TimePickerForm({ initialTime, onConfirm, onCancel }: TimePickerFormProps): ReactElement {
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const [dialTime, setDialTime] = useState({ hour: initialTime.hour, minute: initialTime.minute });
  // Null while the dial is showing.
  const [typedEntry, setTypedEntry] = useState<TimeEntry | null>(null);
  const time = typedEntry ? parseTimeEntry(typedEntry).time : dialTime;

  function showDial(): void {
    setDialTime(time ?? dialTime);
    setTypedEntry(null);
  }

  function showKeyboard(): void {
    setTypedEntry(toTimeEntry(dialTime, uses24HourClock));
  }

  function confirmTime(): void {
    if (time) onConfirm(time);
  }

  const actions = (
    <View style={styles.actions}>
      {typedEntry ? (
        <RoundButton icon="time-outline" label="Use the dial" onPress={showDial} />
      ) : (
        <RoundButton icon="keypad-outline" label="Type the time" onPress={showKeyboard} />
      )}
      <View style={styles.action}>
        <TextButton label="Cancel" onPress={onCancel} />
      </View>
      <Button label="Set time" disabled={time === null} onPress={confirmTime} style={styles.action} />
    </View>
  );

  return (
    <DialogCard title="Wake me at" actions={actions}>
      {typedEntry ? (
        <KeyboardTimePicker entry={typedEntry} onChange={setTypedEntry} onSubmit={confirmTime} />
      ) : (
        <DialTimePicker time={dialTime} uses24HourClock={uses24HourClock} onChange={setDialTime} />
      )}
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
