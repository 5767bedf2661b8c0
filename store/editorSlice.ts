import type { AlarmDraft } from '@/domain/alarms/alarm';

import type { SliceContext } from './SliceContext';

export interface EditorSlice {
  /** The editor's changed draft. It outlives the screen, which a ringing alarm unmounts. It is not stored. */
  unsavedDraft: AlarmDraft | null;
  setUnsavedDraft: (draft: AlarmDraft | null) => void;
}

export function createEditorSlice({ set }: SliceContext): EditorSlice {
  return {
    unsavedDraft: null,
    setUnsavedDraft: (unsavedDraft) => set({ unsavedDraft }),
  };
}
