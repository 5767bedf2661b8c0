import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { ProductId } from '@/domain/membership/products';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Checkable } from '../ui/Checkable';

interface PlanPickerProps {
  /** A plan has no `price` while it is loading. */
  plans: readonly { id: ProductId; price?: string }[];
  selectedId?: ProductId;
  disabled: boolean;
  onSelect: (productId: ProductId) => void;
}

const PLAN_TEXTS: Record<ProductId, { name: string; period: string }> = {
  annualVip: { name: 'VIP', period: 'per year' },
  lifetimeVip: { name: 'VIP', period: 'lifetime' },
  lifetimeSvip: { name: 'SVIP', period: 'lifetime' },
  svipUpgrade: { name: 'Upgrade to SVIP', period: 'pay only the difference' },
};

export function PlanPicker({ plans, selectedId, disabled, onSelect }: PlanPickerProps): ReactElement {
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label="Plans" style={styles.plans}>
      {plans.map(({ id, price }) => {
        const { name, period } = PLAN_TEXTS[id];
        const isSelected = id === selectedId;
        return (
          <Checkable
            key={id}
            role="radio"
            label={`${name}, ${period}, ${price ?? 'price loading'}`}
            isChecked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(id)}
            style={styles.plan}
          >
            <Card
              variant={isSelected ? 'raised' : 'flat'}
              tint={isSelected ? TINTS.yellow : undefined}
              style={styles.card}
            >
              <AppText variant="button" align="center">
                {name}
              </AppText>
              <AppText variant="detail" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {period}
              </AppText>
              {price ? (
                <AppText variant="bodyBold">{price}</AppText>
              ) : (
                <View style={[styles.pricePlaceholder, { backgroundColor: colors.outlineVariant }]} />
              )}
            </Card>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  plan: { flexGrow: 1, flexShrink: 1 },
  card: { minWidth: 84, alignItems: 'center', gap: 2, paddingHorizontal: SPACING.sm, paddingVertical: 10 },
  pricePlaceholder: { width: 52, height: 14, marginVertical: SPACING.xs, borderRadius: 7 },
});
