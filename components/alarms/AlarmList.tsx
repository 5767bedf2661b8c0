import { type ReactElement, useState } from 'react';
import { FlatList, type ListRenderItemInfo, type ScrollViewProps, StyleSheet } from 'react-native';

import type { Alarm } from '@/domain/alarms/alarm';
import { useAppStore } from '@/hooks/useAppStore';

import { AlarmListEmpty } from './AlarmListEmpty';
import { AlarmRow } from './AlarmRow';

interface AlarmListProps {
  /** Scrolls with the alarms. */
  header: ReactElement;
  scrollProps: ScrollViewProps;
}

/** Fills the tallest phone, so a launch costs the same however many alarms follow. */
const INITIAL_ROW_COUNT = 6;
/** In viewport heights: the visible one, one above and one below. */
const RENDER_WINDOW_SIZE = 3;

export function AlarmList({ header, scrollProps }: AlarmListProps): ReactElement {
  const alarms = useAppStore((state) => state.alarms);
  const [swipedAlarmId, setSwipedAlarmId] = useState<string | null>(null);

  function renderAlarm({ item, index }: ListRenderItemInfo<Alarm>): ReactElement {
    return (
      <AlarmRow
        alarm={item}
        hasMirroredCorners={index % 2 === 1}
        isSwiped={item.id === swipedAlarmId}
        setSwipedAlarmId={setSwipedAlarmId}
      />
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={alarms}
      renderItem={renderAlarm}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={AlarmListEmpty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
