import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

export type NoticeKind = 'error' | 'warning' | 'info';

interface NoticeProps {
  kind?: NoticeKind;
  icon: IconName;
  title?: string;
  message: string;
  /** Shown after the text, such as a chevron. */
  accessory?: ReactNode;
}

const KIND_COLORS: Record<NoticeKind, { fill: ColorName; icon: ColorName }> = {
  error: { fill: 'errorSurface', icon: 'errorText' },
  warning: { fill: 'warningSurface', icon: 'text' },
  info: { fill: 'surface', icon: 'successText' },
};

/** A banner or tip card. */
export function Notice({ kind = 'warning', icon, title, message, accessory }: NoticeProps): ReactElement {
  const colors = useColors();

  return (
    <Card variant="flat" style={[styles.notice, { backgroundColor: colors[KIND_COLORS[kind].fill] }]}>
      <Icon name={icon} size={24} color={KIND_COLORS[kind].icon} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="detailBold">{title}</AppText>}
        <AppText variant="detail">{message}</AppText>
      </View>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
