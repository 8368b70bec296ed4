import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ListGroup, ListRow, Section, TabScreen } from '@/components/base';
import { useCurrentTarget } from '@/hooks/useDiary';
import { useFormatter } from '@/hooks/useFormatter';
import { useRestorePurchases } from '@/hooks/useSubscription';
import { useMainNavigation } from '@/navigation/routes';
import { layout, SPACING } from '@/theme';
import { useSyncState } from '../sync/useSyncState';
import { AccountCard } from './AccountCard';
import { DisplaySection } from './DisplaySection';
import { ExportRow } from './ExportRow';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { SignOutButton } from './SignOutButton';

const ABOUT_ROWS = [
  { route: 'Credits', icon: 'library-outline', labelKey: 'settings.credits.title' },
  { route: 'Terms', icon: 'document-text-outline', labelKey: 'settings.terms' },
  { route: 'Privacy', icon: 'shield-checkmark-outline', labelKey: 'settings.privacy' },
] as const;

function DietSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { formatMacros } = useFormatter();
  const target = useCurrentTarget();

  return (
    <Section title={t('settings.sections.diet')}>
      <ListGroup>
        {target && (
          <ListRow
            icon="flag-outline"
            tint="success"
            label={t('settings.targets')}
            description={formatMacros(target)}
            hasChevron
            onPress={() => navigation.navigate('EditTargets')}
          />
        )}
        <ListRow
          icon="body-outline"
          tint="success"
          label={t('settings.profile')}
          description={t('settings.profileDescription')}
          hasChevron
          onPress={() => navigation.navigate('Onboarding')}
        />
        <ListRow
          icon="nutrition-outline"
          tint="success"
          label={t('settings.myFoods')}
          hasChevron
          onPress={() => navigation.navigate('MyFoods')}
        />
      </ListGroup>
    </Section>
  );
}

function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  return (
    <Section title={t('settings.sections.subscription')}>
      <ListGroup>
        <ManageSubscriptionRow />
        <ListRow
          icon="refresh-outline"
          tint="warning"
          label={t('settings.restorePurchases')}
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
      </ListGroup>
    </Section>
  );
}

function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { state, icon, title, countText } = useSyncState();
  const isHealthy = state === 'synced' || state === 'pending';
  return (
    <ListRow
      icon={icon}
      tint={isHealthy ? 'success' : 'warning'}
      label={t('sync.title')}
      description={countText ?? title}
      hasChevron
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  return (
    <TabScreen title={t('settings.title')}>
      <View style={styles.sections}>
        <AccountCard />
        <DietSection />
        <DisplaySection />
        <SubscriptionSection />
        <Section title={t('settings.sections.data')}>
          <ListGroup>
            <SyncRow />
            <ExportRow />
          </ListGroup>
        </Section>
        <Section title={t('settings.sections.about')}>
          <ListGroup>
            {ABOUT_ROWS.map(({ route, icon, labelKey }) => (
              <ListRow
                key={route}
                icon={icon}
                label={t(labelKey)}
                hasChevron
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListGroup>
        </Section>
        <View style={layout.tightStack}>
          <SignOutButton />
          <Button
            variant="dangerText"
            label={t('settings.deleteAccount.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.xl } });
