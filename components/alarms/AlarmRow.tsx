import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';

import type { Alarm } from '@/domain/alarms/alarm';
import { useAlarmActions } from '@/hooks/useAlarmActions';

import { AlarmCard } from './AlarmCard';
import { DeleteAlarmDialog } from './DeleteAlarmDialog';
import { SwipeToDelete } from './SwipeToDelete';

interface AlarmRowProps {
  alarm: Alarm;
  hasMirroredCorners: boolean;
}

/** Connects a card to its actions. It is memoized, so a change to one alarm renders one row. */
export const AlarmRow = memo(function AlarmRow({ alarm, hasMirroredCorners }: AlarmRowProps): ReactElement {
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
        onDelete={() => setIsConfirmingDeletion(true)}
        renderRow={(isSwiped) => (
          <AlarmCard
            alarm={alarm}
            hasMirroredCorners={hasMirroredCorners}
            onEdit={() => {
              if (!isSwiped) navigation.navigate('AlarmEditor', { alarmId: alarm.id });
            }}
            onToggle={(isEnabled) => void setAlarmEnabled(alarm, isEnabled)}
            onDelete={() => setIsConfirmingDeletion(true)}
          />
        )}
      />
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
