import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** Shown before the chevron. With large text it wraps below the title. */
  value?: ReactNode;
  color?: ColorName;
  onPress: () => void;
}

export function Row({ icon, title, detail, value, color, onPress }: RowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} size={24} color={color} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <AppText variant="bodyBold" color={color} style={styles.title}>
            {title}
          </AppText>
          {value}
        </View>
        {detail !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACING.sm },
  body: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
