import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, EmptyState, IconButton, Notice, Page, type Tone } from '@/components/base';
import { Hero } from '@/components/Hero';
import { useTargets } from '@/hooks/useDiary';
import { useMainNavigation } from '@/navigation/routes';
import { playHaptic } from '@/services/device/haptics';
import { useIsEntitled } from '@/store/entitlementStore';
import { showToast } from '@/store/toastStore';
import { layout, SPACING } from '@/theme';
import { Benefits } from './Benefits';
import { PaywallFooter } from './PaywallFooter';
import { PlanList } from './PlanList';
import { usePaywall, type BlockingState, type Feedback, type Paywall } from './usePaywall';

/** The height of everything below the artwork, at the default text size. */
const CONTENT_HEIGHT = 490;
const HERO_HEIGHT = { min: 72, max: 320 };

const STATE_ILLUSTRATIONS: Record<BlockingState, string> = {
  pending: 'hourglass',
  unverified: 'lock',
  unavailable: 'warning',
  disconnected: 'cloud',
};

const FEEDBACK_TONES: Record<Feedback, Tone> = {
  restored: 'success',
  cancelled: 'info',
  nothingToRestore: 'info',
  notConfirmed: 'info',
  failed: 'error',
  restoreFailed: 'error',
  offline: 'error',
};

/** Also covers a purchase that completes by itself: an approved pending one, or a late check. */
function useCloseWhenEntitled(): void {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isFocused = useIsFocused();
  const isEntitled = useIsEntitled();
  const targetCount = useTargets()?.length;

  useEffect(() => {
    if (!isFocused || !isEntitled || targetCount === undefined) return;
    playHaptic('success');
    if (targetCount === 0) {
      navigation.replace('Onboarding');
    } else {
      // A sheet between the tabs and the Paywall holds input that the expiry interrupted.
      if (navigation.getState().index > 1) navigation.goBack();
      else navigation.popTo('Tabs', { screen: 'Today' });
      showToast({ message: t('paywall.purchased') });
    }
  }, [isFocused, isEntitled, targetCount, navigation, t]);
}

function useHeroHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = height - top - bottom - CONTENT_HEIGHT * Math.max(fontScale, 1);
  return Math.min(HERO_HEIGHT.max, Math.max(HERO_HEIGHT.min, freeHeight));
}

function PaywallContent({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const { blockingState, feedback, isExpired } = paywall;
  const notice = feedback && (
    <Notice message={t(`paywall.${feedback}`)} tone={FEEDBACK_TONES[feedback]} />
  );

  if (blockingState) {
    return (
      <View style={styles.content}>
        <EmptyState
          illustration={STATE_ILLUSTRATIONS[blockingState]}
          title={t(`paywall.states.${blockingState}.title`)}
          message={t(`paywall.states.${blockingState}.message`)}
        />
        {notice}
      </View>
    );
  }

  const description = isExpired ? (
    <Notice tone="warning" icon="time" message={t('paywall.expired.message')} />
  ) : (
    <Benefits />
  );

  return (
    <View style={styles.content}>
      <AppText role="heading" variant="title" style={styles.title}>
        {t(isExpired ? 'paywall.expired.title' : 'paywall.title')}
      </AppText>
      {/* A notice replaces the description, so that the plans stay in view on a small phone. */}
      <View style={styles.description}>{notice ?? description}</View>
      <PlanList
        plans={paywall.plans}
        selectedPlan={paywall.selectedPlan}
        isDisabled={paywall.isPurchasing}
        onSelect={paywall.selectPlan}
      />
    </View>
  );
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const paywall = usePaywall();
  useCloseWhenEntitled();

  return (
    <View style={layout.fill}>
      <Hero height={useHeroHeight()}>
        <View style={styles.close}>
          <IconButton
            icon="close"
            variant="onAccent"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </View>
      </Hero>
      <Page footer={<PaywallFooter paywall={paywall} />}>
        <PaywallContent paywall={paywall} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  close: { marginTop: SPACING.xs, marginRight: SPACING.sm },
  content: { flexGrow: 1, paddingTop: SPACING.md },
  // The largest size at which the title fits on one line at a width of 360.
  title: { fontSize: 24, lineHeight: 30 },
  description: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
