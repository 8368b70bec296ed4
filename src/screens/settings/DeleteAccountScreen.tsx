import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Icon, ListGroup, Notice, Panel, Screen } from '@/components/base';
import { useAccount } from '@/hooks/useAccount';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { ApiError } from '@/services/api/apiError';
import { deleteAccountAndSignOut } from '@/services/signOut';
import { layout } from '@/theme';
import { ExportRow } from './ExportRow';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';

const ERASED_ITEMS = [
  { name: 'diary', icon: 'calendar-outline' },
  { name: 'foods', icon: 'restaurant-outline' },
  { name: 'profile', icon: 'person-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { email } = useAccount().user;
  const getErrorMessage = useApiErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => deleteAccountAndSignOut(runtime),
  });
  const isOffline = error instanceof ApiError && error.isNetworkFailure;
  const closePanel = (): void => setIsConfirming(false);

  const footer = (
    <>
      {error && (
        <Notice
          tone="error"
          message={isOffline ? t('settings.deleteAccount.offline') : getErrorMessage(error)}
        />
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.deleteAccount.action')}
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen title={t('settings.deleteAccount.title')} footer={footer}>
      <Card style={layout.stack}>
        <View>
          <AppText role="heading" variant="section">
            {t('settings.deleteAccount.heading')}
          </AppText>
          <AppText color="textSecondary">{t('settings.deleteAccount.message')}</AppText>
        </View>
        {ERASED_ITEMS.map(({ name, icon }) => (
          <View key={name} style={layout.row}>
            <Icon name={icon} size={20} color="danger" />
            <AppText style={layout.grow}>{t(`settings.deleteAccount.items.${name}`)}</AppText>
          </View>
        ))}
      </Card>
      <Notice tone="warning" message={t('settings.deleteAccount.subscription')} />
      <ListGroup>
        <ManageSubscriptionRow />
        <ExportRow />
      </ListGroup>
      {isConfirming && (
        <Panel title={t('settings.deleteAccount.confirmTitle')} onClose={closePanel}>
          <AppText color="textSecondary">
            {t('settings.deleteAccount.confirmMessage', { email })}
          </AppText>
          <View style={layout.tightStack}>
            <Button
              variant="danger"
              label={t('settings.deleteAccount.confirm')}
              onPress={() => {
                closePanel();
                mutate();
              }}
            />
            <Button
              variant="secondary"
              label={t('settings.deleteAccount.keep')}
              onPress={closePanel}
            />
          </View>
        </Panel>
      )}
    </Screen>
  );
}
