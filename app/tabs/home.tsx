import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlarmList } from '@/components/alarms/AlarmList';
import { HomeHeader } from '@/components/home/HomeHeader';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useAlarmActions } from '@/hooks/alarms/useAlarmActions';
import { useEditorRestoration } from '@/hooks/alarms/useAlarmEditor';
import { useIsNarrowPhone } from '@/hooks/layout/useIsNarrowPhone';

import type { TabScreenProps } from '../navigation/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { addAlarm } = useAlarmActions();
  const isNarrowPhone = useIsNarrowPhone();
  useEditorRestoration();

  return (
    <Screen
      renderScrollView={(scrollProps) => <AlarmList header={<HomeHeader />} scrollProps={scrollProps} />}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon={isNarrowPhone ? undefined : 'camera-outline'}
            label="Practice"
            onPress={() => navigation.navigate('Practice')}
            style={styles.practice}
          />
          <Button
            icon="add"
            label={isNarrowPhone ? 'Add' : 'Add alarm'}
            accessibleName="Add alarm"
            onPress={addAlarm}
            style={styles.add}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  practice: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  add: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
