import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/base';

export function NoResults(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="magnifier"
      title={t('addFood.noResults.title')}
      message={t('addFood.noResults.tryAnother')}
    />
  );
}
