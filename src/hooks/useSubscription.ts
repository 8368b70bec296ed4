import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BillingError } from '@/services/billing/billingService';
import { saveEntitlement, useEntitlement } from '@/store/entitlementStore';
import { showToast } from '@/store/toastStore';
import { useRuntime } from './useRuntime';

/** Each outcome is the key of its message in the paywall texts. */
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed' | 'offline';

export interface Restore {
  restorePurchases: () => void;
  isRestoring: boolean;
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof BillingError && error.code === 'offline';
}

/** Shows the outcome in a toast, unless `onOutcome` is given. */
export function useRestorePurchases(onOutcome?: (outcome: RestoreOutcome) => void): Restore {
  const { t } = useTranslation();
  const { billing } = useRuntime();

  function showOutcome(outcome: RestoreOutcome): void {
    const isFailure = outcome === 'restoreFailed' || outcome === 'offline';
    showToast({ message: t(`paywall.${outcome}`), tone: isFailure ? 'error' : 'neutral' });
  }

  const reportOutcome = onOutcome ?? showOutcome;
  const restore = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess(entitlement) {
      saveEntitlement(entitlement);
      reportOutcome(entitlement.active ? 'restored' : 'nothingToRestore');
    },
    onError: (error) => reportOutcome(isOfflineError(error) ? 'offline' : 'restoreFailed'),
  });
  return { restorePurchases: () => restore.mutate(), isRestoring: restore.isPending };
}

export function useManageSubscription(): () => void {
  const { t } = useTranslation();
  const { billing } = useRuntime();
  const productId = useEntitlement()?.productId ?? null;
  return () => {
    billing
      .openManagementPage(productId)
      .catch(() => showToast({ message: t('paywall.manageFailed'), tone: 'error' }));
  };
}
