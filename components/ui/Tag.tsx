import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  icon?: IconName;
  tint?: string;
}

export function Tag({ label, icon, tint = TINTS.lilac }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={11} color="onPrimary" />}
      <AppText variant="caption" color="onPrimary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: 8,
  },
});
