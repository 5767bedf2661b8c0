import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlarmList } from '@/components/alarms/AlarmList';
import { HomeHeader } from '@/components/home/HomeHeader';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useAlarmActions } from '@/hooks/useAlarmActions';
import { useEditorRestoration } from '@/hooks/useAlarmEditor';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';

import type { TabScreenProps } from '../navigation/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { addAlarm } = useAlarmActions();
  const isSmallPhone = useIsSmallPhone();
  useEditorRestoration();

  return (
    <Screen
      isScrollable={false}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon={isSmallPhone ? undefined : 'camera-outline'}
            label="Practice"
            onPress={() => navigation.navigate('Practice')}
            style={styles.practice}
          />
          <Button icon="add" label="Add alarm" onPress={addAlarm} style={styles.add} />
        </View>
      }
    >
      <AlarmList header={<HomeHeader />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  practice: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  add: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
