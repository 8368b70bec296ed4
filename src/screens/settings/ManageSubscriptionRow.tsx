import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/base';
import { useManageSubscription } from '@/hooks/useSubscription';

export function ManageSubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();
  return (
    <ListRow
      icon="card-outline"
      tint="warning"
      label={t('settings.manageSubscription')}
      hasChevron
      onPress={manageSubscription}
    />
  );
}
