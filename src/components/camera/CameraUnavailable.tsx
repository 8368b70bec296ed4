import { PermissionStatus, type PermissionResponse } from 'expo-camera';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/store/toastStore';
import { Button, EmptyState } from '../base';

interface CameraPermissionProps {
  permission: PermissionResponse;
  purpose: string;
  onRequest: () => void;
}

export function CameraPermission(props: PropsWithChildren<CameraPermissionProps>): ReactElement {
  const { permission, purpose, onRequest, children } = props;
  const { t } = useTranslation();
  const { openSettings } = useRuntime();
  const isDenied = permission.status === PermissionStatus.DENIED;

  function showSettings(): void {
    openSettings().catch(() =>
      showToast({ message: t('barcode.camera.settingsFailed'), tone: 'error' }),
    );
  }

  if (!isDenied) {
    return (
      <EmptyState illustration="camera" title={t('barcode.camera.askTitle')} message={purpose}>
        <Button label={t('barcode.camera.allow')} onPress={onRequest} />
        {children}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration="lock"
      title={t('barcode.camera.deniedTitle')}
      message={`${purpose} ${t('barcode.camera.deniedMessage')}`}
    >
      <Button label={t('barcode.camera.openSettings')} onPress={showSettings} />
      {children}
      {/* Android asks again after one refusal, and after a one-time permission has expired. */}
      {permission.canAskAgain && (
        <Button label={t('barcode.camera.askAgain')} variant="text" isSmall onPress={onRequest} />
      )}
    </EmptyState>
  );
}

export function CameraFailure({
  onRetry,
  children,
}: PropsWithChildren<{ onRetry: () => void }>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="warning"
      title={t('barcode.camera.failedTitle')}
      message={t('barcode.camera.failedMessage')}
    >
      {children}
      <Button label={t('common.retry')} variant="text" isSmall onPress={onRetry} />
    </EmptyState>
  );
}
