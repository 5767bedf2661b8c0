import { useNavigation } from '@react-navigation/native';
import { type Dispatch, memo, type ReactElement, type SetStateAction, useState } from 'react';

import type { Alarm } from '@/domain/alarms/alarm';
import { useAlarmActions } from '@/hooks/alarms/useAlarmActions';

import { AlarmCard } from './AlarmCard';
import { DeleteAlarmDialog } from './DeleteAlarmDialog';
import { SwipeToDelete } from './SwipeToDelete';

interface AlarmRowProps {
  alarm: Alarm;
  hasMirroredCorners: boolean;
  isSwiped: boolean;
  setSwipedAlarmId: Dispatch<SetStateAction<string | null>>;
}

/** Connects a card to its actions. It is memoized, so a change to one alarm renders one row. */
export const AlarmRow = memo(function AlarmRow({
  alarm,
  hasMirroredCorners,
  isSwiped,
  setSwipedAlarmId,
}: AlarmRowProps): ReactElement {
  const navigation = useNavigation();
  const { setAlarmEnabled, deleteAlarm } = useAlarmActions();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function handleDelete(): void {
    setIsConfirmingDeletion(false);
    void deleteAlarm(alarm.id);
  }

  return (
    <>
      <SwipeToDelete
        isSwiped={isSwiped}
        onSwipeStart={() => setSwipedAlarmId(alarm.id)}
        onClose={() => setSwipedAlarmId((swipedId) => (swipedId === alarm.id ? null : swipedId))}
        onDelete={() => setIsConfirmingDeletion(true)}
      >
        <AlarmCard
          alarm={alarm}
          hasMirroredCorners={hasMirroredCorners}
          onEdit={() => {
            if (!isSwiped) navigation.navigate('AlarmEditor', { alarmId: alarm.id });
          }}
          onToggle={(isEnabled) => void setAlarmEnabled(alarm, isEnabled)}
          onDelete={() => setIsConfirmingDeletion(true)}
        />
      </SwipeToDelete>
      {isConfirmingDeletion && (
        <DeleteAlarmDialog
          alarm={alarm}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
});
