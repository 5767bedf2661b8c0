import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DeleteAlarmDialog } from '@/components/alarms/DeleteAlarmDialog';
import { LabelField } from '@/components/editor/LabelField';
import { OverLimitNotice } from '@/components/editor/OverLimitNotice';
import { PaidChoiceFields } from '@/components/editor/PaidChoiceFields';
import { RepeatField } from '@/components/editor/RepeatField';
import { TimeCard } from '@/components/editor/TimeCard';
import { TimePickerForm } from '@/components/editor/TimePickerForm';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog } from '@/components/ui/Dialog';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/layout';
import { findDraftErrors } from '@/domain/alarms/draft';
import type { ClockTime } from '@/domain/clockTime';
import { useAlarmActions } from '@/hooks/alarms/useAlarmActions';
import { useAlarmEditor } from '@/hooks/alarms/useAlarmEditor';

import type { RootScreenProps } from './navigation/routes';

type DialogName = 'time' | 'delete' | 'discard';
type FieldName = 'days' | 'label';

export function AlarmEditorScreen({ navigation, route }: RootScreenProps<'AlarmEditor'>): ReactElement {
  const { saveAlarm, deleteAlarm } = useAlarmActions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const fieldOffsetsRef = useRef<Record<FieldName, number>>({ days: 0, label: 0 });
  const [dialog, setDialog] = useState<DialogName | null>(null);

  function openDialog(name: DialogName): void {
    Keyboard.dismiss();
    setDialog(name);
  }

  function closeDialog(): void {
    setDialog(null);
  }

  const { isNewAlarm, initialDraft, draft, updateDraft, closeEditor } = useAlarmEditor(
    route.params?.alarmId,
    () => openDialog('discard'),
  );
  const errors = findDraftErrors(draft) ?? {};

  /** Moves the field to the top of the screen, where the keyboard cannot cover it. */
  function scrollToField(name: FieldName): void {
    scrollRef.current?.scrollTo({
      y: fieldOffsetsRef.current[name] - SPACING.md,
      animated: !isMotionReduced,
    });
  }

  function showInvalidField(name: FieldName): void {
    scrollToField(name);
    void notificationAsync(NotificationFeedbackType.Error);
    AccessibilityInfo.announceForAccessibility(`Not saved yet. Check the ${name}.`);
  }

  function handleTimeChange(time: ClockTime): void {
    closeDialog();
    updateDraft(time);
  }

  async function handleSave(): Promise<void> {
    const { status } = await saveAlarm(draft);
    if (status === 'invalid') showInvalidField(errors.days ? 'days' : 'label');
    if (status === 'saved' || status === 'schedulingFailed') closeEditor();
  }

  async function handleDelete(): Promise<void> {
    closeDialog();
    const { status } = await deleteAlarm(draft.id);
    if (status === 'saved') closeEditor();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={isNewAlarm ? 'New alarm' : 'Edit alarm'}
          exitButton="cancel"
          onExit={() => navigation.goBack()}
          action={
            !isNewAlarm && (
              <RoundButton icon="trash-outline" label="Delete alarm" onPress={() => openDialog('delete')} />
            )
          }
        />
      }
      footer={<Button label="Save" onPress={() => void handleSave()} />}
    >
      <TimeCard draft={draft} onPress={() => openDialog('time')} />
      <OverLimitNotice alarmId={draft.id} />
      <View onLayout={(event) => (fieldOffsetsRef.current.days = event.nativeEvent.layout.y)}>
        <RepeatField rule={draft} hasError={errors.days !== undefined} onChange={updateDraft} />
      </View>
      <View onLayout={(event) => (fieldOffsetsRef.current.label = event.nativeEvent.layout.y)}>
        <LabelField
          label={draft.label}
          hasError={errors.label !== undefined}
          onChange={(label) => updateDraft({ label })}
          onFocus={() => scrollToField('label')}
        />
      </View>
      <PaidChoiceFields draft={draft} onChange={updateDraft} />

      {dialog === 'time' && (
        <Dialog onDismiss={closeDialog}>
          <TimePickerForm initialTime={draft} onConfirm={handleTimeChange} onCancel={closeDialog} />
        </Dialog>
      )}
      {dialog === 'delete' && (
        <DeleteAlarmDialog
          alarm={initialDraft}
          onConfirm={() => void handleDelete()}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'discard' && (
        <ConfirmDialog
          title="Discard your changes?"
          message={
            isNewAlarm ? "This alarm isn't saved, so it won't ring." : 'The alarm will stay as it was.'
          }
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={closeEditor}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}
