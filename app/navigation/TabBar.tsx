import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CORNERS, OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import type { TabParamList } from './routes';

interface Tab {
  routeName: keyof TabParamList;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: Tab[] = [
  { routeName: 'Home', label: 'Alarms', icon: 'alarm-outline', selectedIcon: 'alarm' },
  { routeName: 'Calendar', label: 'Calendar', icon: 'calendar-outline', selectedIcon: 'calendar' },
  { routeName: 'Settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const barColors = { backgroundColor: colors.surface, borderTopColor: colors.outlineVariant };

  function openTab(routeName: string): void {
    void selectionAsync();
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, barColors, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = routeName === state.routes[state.index].name;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => openTab(routeName)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
            >
              <Icon
                name={isSelected ? selectedIcon : icon}
                color={isSelected ? 'onPrimary' : 'textSecondary'}
              />
            </View>
            <AppText variant="caption" color={isSelected ? 'text' : 'textSecondary'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: OUTLINE_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  indicator: { ...CORNERS.control, width: 58, height: 32, alignItems: 'center', justifyContent: 'center' },
});
