import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useScrollEdges } from '@/hooks/layout/useScrollEdges';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Card } from './Card';

interface DialogCardProps {
  title: string;
  /** Pinned below the title and the children, which scroll. */
  actions?: ReactNode;
  children: ReactNode;
}

export function DialogCard({ title, actions, children }: DialogCardProps): ReactElement {
  const { scrollProps, footerStyle } = useScrollEdges();
  useAnnouncement(title);

  return (
    <Card role="dialog" aria-label={title} style={styles.card}>
      <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {children}
      </ScrollView>
      {actions && <View style={[styles.actions, footerStyle]}>{actions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, paddingHorizontal: 0, paddingTop: SPACING.md, paddingBottom: 10 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
