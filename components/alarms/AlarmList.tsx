import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import type { Alarm } from '@/domain/alarms/alarm';
import { useAppStore } from '@/hooks/useAppStore';

import { AlarmListEmpty } from './AlarmListEmpty';
import { AlarmRow } from './AlarmRow';

interface AlarmListProps {
  /** Scrolls with the alarms. */
  header: ReactElement;
}

/** Fills the tallest phone, so a launch costs the same however many alarms follow. */
const INITIAL_ROW_COUNT = 6;
/** In viewport heights: the visible one, one above and one below. */
const RENDER_WINDOW_SIZE = 3;

function renderAlarm({ item, index }: ListRenderItemInfo<Alarm>): ReactElement {
  return <AlarmRow alarm={item} hasMirroredCorners={index % 2 === 1} />;
}

export function AlarmList({ header }: AlarmListProps): ReactElement {
  const alarms = useAppStore((state) => state.alarms);

  return (
    <FlatList
      data={alarms}
      renderItem={renderAlarm}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={AlarmListEmpty}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
