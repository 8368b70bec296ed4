import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import {
  isOfflineError,
  useRestorePurchases,
  type Restore,
  type RestoreOutcome,
} from '@/hooks/useSubscription';
import type { Plan } from '@/services/billing/billingService';
import {
  isEntitled,
  refreshEntitlement,
  saveEntitlement,
  useSubscriptionStatus,
} from '@/store/entitlementStore';

/** A state in which nothing can be bought. */
export type BlockingState = 'pending' | 'unverified' | 'unavailable' | 'disconnected';

/** The key of the message about the user's last action. */
export type Feedback = RestoreOutcome | 'cancelled' | 'failed' | 'notConfirmed';

export interface Paywall extends Restore {
  plans: Plan[] | undefined;
  selectedPlan: Plan | undefined;
  blockingState: BlockingState | null;
  feedback: Feedback | null;
  isExpired: boolean;
  isPurchasing: boolean;
  isRetrying: boolean;
  selectPlan: (productId: string) => void;
  buyPlan: (plan: Plan) => void;
  /** Asks the store again for whatever `blockingState` is waiting for. */
  retryRequest: () => void;
}

export function usePaywall(): Paywall {
  const runtime = useRuntime();
  const status = useSubscriptionStatus();
  const isOnline = useIsOnline();
  const [selectedProductId, selectPlan] = useState<string | null>(null);
  const [feedback, setFeedback] = useState<Feedback | null>(null);
  const { restorePurchases, isRestoring } = useRestorePurchases(setFeedback);

  // Prices and trial eligibility follow the store account, so an earlier answer is never shown.
  const plans = useQuery({
    queryKey: ['plans', isOnline],
    queryFn: () => runtime.billing.getPlans(),
  });

  const purchase = useMutation({
    mutationFn: (plan: Plan) => runtime.billing.buy(plan.productId),
    onMutate: () => setFeedback(null),
    onSuccess(result) {
      if (result.status === 'purchased') saveEntitlement(result.entitlement);
      if (result.status === 'cancelled') setFeedback('cancelled');
    },
    onError: (error) => setFeedback(isOfflineError(error) ? 'offline' : 'failed'),
  });

  const check = useMutation({
    mutationFn: () => refreshEntitlement(runtime),
    onMutate: () => setFeedback(null),
    onSuccess: () => setFeedback(isEntitled() ? null : 'notConfirmed'),
  });

  function getBlockingState(): BlockingState | null {
    if (status === 'unverified') return 'unverified';
    if (purchase.data?.status === 'pending') return 'pending';
    if (!plans.isError) return null;
    return isOfflineError(plans.error) ? 'disconnected' : 'unavailable';
  }

  const blockingState = getBlockingState();
  const isAwaitingEntitlement = blockingState === 'pending' || blockingState === 'unverified';

  return {
    plans: plans.data,
    selectedPlan:
      plans.data?.find((plan) => plan.productId === selectedProductId) ?? plans.data?.[0],
    blockingState,
    feedback: feedback === 'notConfirmed' && !isAwaitingEntitlement ? null : feedback,
    isExpired: status === 'expired',
    isPurchasing: purchase.isPending,
    isRetrying: check.isPending,
    isRestoring,
    selectPlan,
    buyPlan: purchase.mutate,
    restorePurchases() {
      setFeedback(null);
      restorePurchases();
    },
    retryRequest() {
      setFeedback(null);
      if (isAwaitingEntitlement) check.mutate();
      else void plans.refetch();
    },
  };
}
