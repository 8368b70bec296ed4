import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, Illustration } from '@/components/base';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { useAccount } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useSignOut';
import { useSyncStatus } from '@/hooks/useSync';
import { layout, SPACING } from '@/theme';
import { useSyncState } from './useSyncState';

/** A small diary is restored within the delay, and then the screen is never seen. */
const DELAYED_FADE_IN = FadeIn.delay(400);

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { sync } = useAccount();
  const signOut = useSignOut();
  const { state, title } = useSyncState();
  const progress = useSyncStatus((status) => status.downloadProgress);
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const isPaused = state === 'offline' || state === 'unavailable';
  const percent = Math.floor(progress * 100);

  return (
    <Animated.View
      entering={DELAYED_FADE_IN}
      style={[layout.fill, { paddingTop: top, paddingBottom: bottom }]}
    >
      <ScrollView contentContainerStyle={[layout.center, styles.content]}>
        <View
          accessible
          role="progressbar"
          aria-label={t('sync.restore.title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressRing
            progress={progress}
            size={176}
            strokeWidth={12}
            color={isPaused ? 'outline' : 'primary'}
          >
            <Illustration name={isPaused ? 'hourglass' : 'cevapi'} size={72} />
            <AppText variant="section" isNumeric>{`${percent}%`}</AppText>
          </ProgressRing>
        </View>
        <View aria-live="polite" style={[layout.tightStack, styles.text]}>
          <AppText role="heading" variant="heading" isCentered>
            {isPaused ? title : t('sync.restore.title')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t(isPaused ? 'sync.restore.paused' : 'sync.restore.message')}
          </AppText>
        </View>
      </ScrollView>
      {isPaused && (
        <View style={[layout.tightStack, styles.actions]}>
          <Button
            label={t('sync.restore.retry')}
            isLoading={isSyncing}
            onPress={() => void sync.synchronize()}
          />
          <Button
            variant="quiet"
            label={t('settings.signOut.action')}
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg },
  text: { maxWidth: 320 },
  actions: { padding: SPACING.lg },
});
