import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { AlarmDraft } from '@/domain/alarms/alarm';
import { toAlarmDraft } from '@/domain/alarms/draft';
import { areDraftsEqual } from '@/domain/alarms/editing';
import { createTintedDraft } from '@/domain/alarms/tint';
import type { AppState } from '@/store/AppState';

import { useAppContext } from '../AppContext';

interface EditorState {
  isNewAlarm: boolean;
  /** The saved alarm, or the defaults of a new one. */
  initialDraft: AlarmDraft;
  draft: AlarmDraft;
}

interface AlarmEditor extends EditorState {
  updateDraft: (changes: Partial<AlarmDraft>) => void;
  /** Leaves the screen and drops the draft, without a question. */
  closeEditor: () => void;
}

/** Holds the editor's draft. Leaving the screen with changes calls `confirmDiscard` instead. */
export function useAlarmEditor(alarmId: string | undefined, confirmDiscard: () => void): AlarmEditor {
  const navigation = useNavigation();
  const { getState } = useAppContext().store;
  const [editor, setEditor] = useState(() => createEditorState(getState(), alarmId));
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(!isClosing && !areDraftsEqual(editor.draft, editor.initialDraft), confirmDiscard);

  // Navigation waits for the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return {
    ...editor,

    updateDraft: (changes) => {
      const draft = { ...editor.draft, ...changes };
      setEditor({ ...editor, draft });
      getState().setUnsavedDraft(areDraftsEqual(draft, editor.initialDraft) ? null : draft);
    },

    closeEditor: () => {
      getState().setUnsavedDraft(null);
      setIsClosing(true);
    },
  };
}

/** Home calls this on mounting, to reopen an editor that a ringing alarm interrupted. */
export function useEditorRestoration(): void {
  const navigation = useNavigation();
  const { getState } = useAppContext().store;

  useEffect(() => {
    const { unsavedDraft } = getState();
    if (unsavedDraft) navigation.navigate('AlarmEditor', { alarmId: unsavedDraft.id });
  }, [getState, navigation]);
}

function createEditorState({ alarms, unsavedDraft }: AppState, alarmId: string | undefined): EditorState {
  const savedAlarm = alarms.find(({ id }) => id === alarmId);
  const fields = savedAlarm ? toAlarmDraft(savedAlarm) : createTintedDraft(alarms);
  // A restored draft of a new alarm has an id but no saved alarm.
  const initialDraft = { ...fields, id: alarmId ?? fields.id };
  const draft = unsavedDraft?.id === initialDraft.id ? unsavedDraft : initialDraft;
  return { isNewAlarm: savedAlarm === undefined, initialDraft, draft };
}
