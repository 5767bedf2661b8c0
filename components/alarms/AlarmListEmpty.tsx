import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { selectAreAlarmsReadable } from '@/store/alarmStatus';

import { SceneMessage } from '../ui/SceneMessage';

export function AlarmListEmpty(): ReactElement {
  const areAlarmsReadable = useAppStore(selectAreAlarmsReadable);

  return (
    <View style={styles.container}>
      {areAlarmsReadable ? (
        <SceneMessage
          scene="sleeping"
          title="Add your first alarm."
          message="It keeps ringing until you show the camera a V-sign."
        />
      ) : (
        <SceneMessage
          scene="error"
          title="Your alarms didn't load"
          message="Alarms that you already set may still ring. The note above says what to do."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.page, paddingVertical: SPACING.sm },
});
