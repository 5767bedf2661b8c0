import { type ReactElement, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type PaidFeature, unlocksFeature } from '@/domain/membership/featureAccess';
import { findDefaultProduct, listOfferedProductIds, type ProductId } from '@/domain/membership/products';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';
import { useProducts } from '@/hooks/useProducts';
import { selectFeatureAccess, selectHasSubscription } from '@/store/membershipSlice';

import { CurrentPlan } from './CurrentPlan';
import { MembershipHeader } from './MembershipHeader';
import { formatBuyLabel, formatProductTerms } from './membershipText';
import { PAID_FEATURES } from './paidFeatures';
import { PlanPicker } from './PlanPicker';
import { StoreUnavailableCard } from './StoreUnavailableCard';
import { TierComparison } from './TierComparison';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';

interface PaywallProps {
  /** The locked feature that the user tapped. */
  feature?: PaidFeature;
  onBuy: (productId: ProductId) => void;
  onRestore: () => void;
  onClose: () => void;
}

const PENDING_LABELS = { purchase: 'Waiting for the store…', restore: 'Restoring…' };

export function Paywall({ feature, onBuy, onRestore, onClose }: PaywallProps): ReactElement {
  const { tier } = useAppStore(selectFeatureAccess);
  const hasPurchased = useAppStore((state) => state.entitlement.source !== null);
  const hasSubscription = useAppStore(selectHasSubscription);
  const offeredIds = useAppStore(useShallow((state) => listOfferedProductIds(state.entitlement, state.now)));
  const pendingTransaction = useAppStore((state) => state.pendingTransaction);
  const isSmallPhone = useIsSmallPhone();
  const { isLoading, products, retryCount, retryRequest } = useProducts();
  const [chosenId, setChosenId] = useState<ProductId | null>(null);

  const hasOffers = offeredIds.length > 0;
  const isBusy = isLoading || pendingTransaction !== null;
  const offers = offeredIds.flatMap((offeredId) => products.filter(({ id }) => id === offeredId));
  const selectedOffer = offers.find(({ id }) => id === chosenId) ?? findDefaultProduct(offers, feature);
  const lockedFeature = PAID_FEATURES.find(({ id }) => id === feature && !unlocksFeature(tier, id));
  // Where the comparison would push the plans off the screen, it follows them.
  const isComparisonFirst = !hasPurchased && !isSmallPhone;

  function renderPrimaryButton(): ReactElement {
    if (pendingTransaction)
      return <Button isBusy label={PENDING_LABELS[pendingTransaction]} onPress={onClose} />;
    if (!hasOffers) return <Button label="Done" onPress={onClose} />;
    if (selectedOffer)
      return <Button label={formatBuyLabel(selectedOffer)} onPress={() => onBuy(selectedOffer.id)} />;
    return (
      <Button
        isBusy={isLoading}
        icon="refresh"
        label={isLoading ? 'Loading prices…' : 'Try again'}
        onPress={retryRequest}
      />
    );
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
      header={<MembershipHeader tier={tier} onClose={onClose} />}
      footer={
        <>
          {renderPrimaryButton()}
          {hasOffers && <TextButton label="Restore purchases" disabled={isBusy} onPress={onRestore} />}
        </>
      }
    >
      {lockedFeature && (
        <AppText color="textSecondary" align="center">
          {lockedFeature.benefit}, with {unlocksFeature('vip', lockedFeature.id) ? 'VIP' : 'SVIP'}
        </AppText>
      )}
      {hasPurchased && <CurrentPlan />}
      {isComparisonFirst && <TierComparison highlightedFeature={feature} />}
      {hasOffers && renderPlans()}
      {selectedOffer && (
        <AppText variant="detail" color="textSecondary" align="center">
          {formatProductTerms(selectedOffer, hasSubscription)}
        </AppText>
      )}
      {!isComparisonFirst && <TierComparison highlightedFeature={feature} />}
    </Screen>
  );
}
