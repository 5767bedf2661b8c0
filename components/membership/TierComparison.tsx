import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNERS, SPACING } from '@/constants/layout';
import type { Tier } from '@/domain/membership/entitlement';
import { type PaidFeature, unlocksFeature } from '@/domain/membership/featureAccess';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TIER_NAMES } from './membershipText';
import { type FeatureDescription, PAID_FEATURES } from './paidFeatures';

interface TierComparisonProps {
  highlightedFeature?: PaidFeature;
}

/** A quantity, or whether the tier includes the feature. */
type Allowance = number | boolean;

const TIERS: readonly Tier[] = ['free', 'vip', 'svip'];

export function TierComparison({ highlightedFeature }: TierComparisonProps): ReactElement {
  const colors = useColors();

  return (
    <Card variant="flat" style={styles.table}>
      <View aria-hidden style={[styles.cells, styles.header]}>
        {TIERS.map((tier) => (
          <View key={tier} style={styles.cell}>
            <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {TIER_NAMES[tier]}
            </AppText>
          </View>
        ))}
      </View>
      {PAID_FEATURES.map((feature) => (
        <View
          key={feature.id}
          accessible
          role="group"
          aria-label={formatRowLabel(feature)}
          style={[
            styles.row,
            feature.id === highlightedFeature && { backgroundColor: colors.warningSurface },
          ]}
        >
          <AppText variant="detail" style={styles.name}>
            {feature.name}
          </AppText>
          <View style={styles.cells}>
            {TIERS.map((tier) => (
              <View key={tier} style={styles.cell}>
                {renderAllowance(getAllowance(feature, tier))}
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

function getAllowance({ id, quantities }: FeatureDescription, tier: Tier): Allowance {
  const isUnlocked = unlocksFeature(tier, id);
  if (!quantities) return isUnlocked;
  return isUnlocked ? quantities.paid : quantities.free;
}

function renderAllowance(allowance: Allowance): ReactElement {
  if (allowance === true) return <Icon name="checkmark-circle" size={20} color="successText" />;
  if (allowance === false) return <Icon name="remove" size={14} color="textSecondary" />;
  if (allowance === Infinity) return <Icon name="infinite" />;
  return <AppText variant="detailBold">{allowance}</AppText>;
}

function formatAllowance(allowance: Allowance): string {
  if (typeof allowance === 'boolean') return allowance ? 'yes' : 'no';
  return allowance === Infinity ? 'unlimited' : String(allowance);
}

/** Returns, for example, "Alarms: Free 3, VIP unlimited, SVIP unlimited". */
function formatRowLabel(feature: FeatureDescription): string {
  const cells = TIERS.map((tier) => `${TIER_NAMES[tier]} ${formatAllowance(getAllowance(feature, tier))}`);
  return `${feature.name}: ${cells.join(', ')}`;
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  header: { paddingVertical: SPACING.xs },
  row: {
    ...CORNERS.tile,
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: SPACING.sm,
  },
  name: { flexShrink: 1 },
  cells: { width: '47%', flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  cell: { flex: 1, alignItems: 'center' },
});
