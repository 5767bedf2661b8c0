import { type ReactElement, useState } from 'react';

import { type PaidFeature, unlocksFeature } from '@/domain/membership/featureAccess';
import { findDefaultProduct, listOfferedProductIds, type ProductId } from '@/domain/membership/products';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';
import { useAppStore } from '@/hooks/useAppStore';
import { useProducts } from '@/hooks/useProducts';
import { selectFeatureAccess, selectHasSubscription } from '@/store/membershipSlice';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { CurrentPlanCard } from './CurrentPlanCard';
import { describePlan, formatBuyLabel, formatProductTerms } from './membershipText';
import { PAID_FEATURES } from './paidFeatures';
import { PaywallHeader } from './PaywallHeader';
import { PlanPicker } from './PlanPicker';
import { StoreUnavailableCard } from './StoreUnavailableCard';
import { TierComparison } from './TierComparison';

interface PaywallProps {
  /** The locked feature that the user tapped. */
  feature?: PaidFeature;
  onBuy: (productId: ProductId) => void;
  onRestore: () => void;
  onClose: () => void;
}

const PENDING_LABELS = { purchase: 'Buying…', restore: 'Restoring…' };

export function Paywall({ feature, onBuy, onRestore, onClose }: PaywallProps): ReactElement {
  const { tier } = useAppStore(selectFeatureAccess);
  const hasSubscription = useAppStore(selectHasSubscription);
  const entitlement = useAppStore((state) => state.entitlement);
  const now = useAppStore((state) => state.now);
  const pendingTransaction = useAppStore((state) => state.pendingTransaction);
  const isSmallPhone = useIsSmallPhone();
  const { isLoading, products, retryCount, retryRequest } = useProducts();
  const [chosenId, setChosenId] = useState<ProductId | null>(null);

  const hasPurchased = entitlement.source !== null;
  const isBusy = isLoading || pendingTransaction !== null;
  const offeredIds = listOfferedProductIds(entitlement, now);
  const offers = offeredIds.flatMap((offeredId) => products.filter(({ id }) => id === offeredId));
  const selectedOffer = offers.find(({ id }) => id === chosenId) ?? findDefaultProduct(offers, feature);
  const lockedFeature = PAID_FEATURES.find(({ id }) => id === feature && !unlocksFeature(tier, id));
  // Where the comparison would push the plans off the screen, it follows them.
  const isComparisonFirst = !hasPurchased && !isSmallPhone;

  function getPrimaryLabel(): string {
    if (pendingTransaction) return PENDING_LABELS[pendingTransaction];
    if (isLoading) return 'Loading prices…';
    return selectedOffer ? formatBuyLabel(selectedOffer) : 'Try again';
  }

  function renderPlans(): ReactElement {
    if (!isLoading && offers.length === 0) return <StoreUnavailableCard hasRetried={retryCount > 0} />;
    return (
      <PlanPicker
        plans={isLoading ? offeredIds.map((id) => ({ id })) : offers}
        selectedId={selectedOffer?.id}
        disabled={isBusy}
        onSelect={setChosenId}
      />
    );
  }

  return (
    <Screen
      header={<PaywallHeader isCompact={hasPurchased} onClose={onClose} />}
      footer={
        <>
          <Button
            label={getPrimaryLabel()}
            icon={selectedOffer ? undefined : 'refresh'}
            isBusy={isBusy}
            onPress={selectedOffer ? () => onBuy(selectedOffer.id) : retryRequest}
          />
          <TextButton label="Restore purchases" disabled={isBusy} onPress={onRestore} />
        </>
      }
    >
      {hasPurchased && <CurrentPlanCard {...describePlan(entitlement, now)} />}
      {lockedFeature && (
        <AppText color="textSecondary" align="center">
          {lockedFeature.benefit}, with {unlocksFeature('vip', lockedFeature.id) ? 'VIP' : 'SVIP'}
        </AppText>
      )}
      {isComparisonFirst && <TierComparison highlightedFeature={feature} />}
      {renderPlans()}
      {selectedOffer && (
        <AppText variant="detail" color="textSecondary" align="center">
          {formatProductTerms(selectedOffer, hasSubscription)}
        </AppText>
      )}
      {!isComparisonFirst && <TierComparison highlightedFeature={feature} />}
    </Screen>
  );
}
