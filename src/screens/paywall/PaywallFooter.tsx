import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '@/components/base';
import { LegalLinks } from '@/screens/legal/LegalLinks';
import { SPACING } from '@/theme';
import type { Paywall } from './usePaywall';

function PurchaseAction({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const { selectedPlan: plan, isPurchasing, isRestoring, buyPlan } = paywall;
  const trialDayCount = plan?.trialDayCount;
  const label = trialDayCount
    ? t('paywall.startTrial', { count: trialDayCount })
    : t('paywall.subscribe');

  return (
    <>
      <Button
        label={isPurchasing ? t('paywall.purchasing') : label}
        isLoading={isPurchasing}
        isDisabled={!plan || isRestoring}
        onPress={() => plan && buyPlan(plan)}
      />
      <AppText variant="caption" color="textSecondary" isCentered style={styles.terms}>
        {plan &&
          t(trialDayCount ? 'paywall.trialTerms' : 'paywall.terms', {
            price: t(`paywall.price.${plan.period}`, { price: plan.localizedPrice }),
          })}
      </AppText>
    </>
  );
}

export function PaywallFooter({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const { blockingState } = paywall;
  return (
    <View style={styles.footer}>
      {blockingState ? (
        <Button
          label={t(`paywall.states.${blockingState}.action`)}
          isLoading={paywall.isRetrying}
          onPress={paywall.retryRequest}
        />
      ) : (
        <PurchaseAction paywall={paywall} />
      )}
      <LegalLinks>
        <Button
          isSmall
          variant="text"
          label={t('paywall.restore')}
          isLoading={paywall.isRestoring}
          isDisabled={paywall.isPurchasing}
          onPress={paywall.restorePurchases}
        />
      </LegalLinks>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' own touch padding replaces the footer's.
  footer: { marginBottom: -SPACING.sm },
  // Two lines are reserved, so the button stays still when the plans arrive.
  terms: { minHeight: 32, marginTop: SPACING.sm },
});
