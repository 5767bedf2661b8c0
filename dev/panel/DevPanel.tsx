import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { DARK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';

import type { BrowserServices } from '../browser/BrowserServices';
import type { PanelControl } from './PanelGroup';
import { listPanelGroups } from './panelGroups';

interface DevPanelProps {
  device: BrowserServices;
  onClose: () => void;
}

const REFRESH_INTERVAL_MS = 500;

/** Controls the simulated phone. It has no access to the app's store. */
export function DevPanel({ device, onClose }: DevPanelProps): ReactElement {
  const [groups, setGroups] = useState(() => listPanelGroups(device));

  useEffect(() => {
    const timer = setInterval(() => setGroups(listPanelGroups(device)), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device]);

  function handlePress(control: PanelControl, shouldClosePanel = false): void {
    control.applyChange();
    // The app reads the device again on foreground, as it does after a visit to system settings.
    device.lifecycle.enterForeground();
    setGroups(listPanelGroups(device));
    if (shouldClosePanel) onClose();
  }

  return (
    <ScrollView
      role="complementary"
      aria-label="Dev panel"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Text style={styles.heading}>Simulated phone</Text>
      {groups.map(({ title, controls, shouldClosePanel }, groupIndex) => (
        <View key={groupIndex} role="group" aria-label={title} style={styles.group}>
          <Text style={styles.title}>{title}</Text>
          {controls.map((control) => (
            <Touchable
              key={control.label}
              disabled={control.isDisabled}
              onPress={() => handlePress(control, shouldClosePanel)}
              style={[styles.control, control.isSelected && styles.selectedControl]}
            >
              <Text style={[styles.label, control.isSelected && styles.selectedLabel]}>{control.label}</Text>
            </Touchable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: DARK_COLORS.surface },
  content: { gap: SPACING.md, padding: SPACING.lg },
  heading: { fontFamily: FONTS.handwritten, fontSize: 19, color: DARK_COLORS.text },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  title: { width: '100%', fontFamily: FONTS.regular, fontSize: 13, color: DARK_COLORS.textSecondary },
  control: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: DARK_COLORS.outlineVariant,
  },
  selectedControl: { backgroundColor: DARK_COLORS.primary },
  label: { fontFamily: FONTS.bold, fontSize: 13, color: DARK_COLORS.text },
  selectedLabel: { color: DARK_COLORS.onPrimary },
});
