import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/base';
import { useHideSplashScreen } from './useHideSplashScreen';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useHideSplashScreen(true);
  return (
    <EmptyState
      illustration="warning"
      title={t('common.recovery.title')}
      message={t('common.recovery.message')}
    >
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}
