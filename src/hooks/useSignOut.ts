import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/services/signOut';
import { showToast } from '@/store/toastStore';
import { useRuntime } from './useRuntime';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => signOut(runtime),
    onError: () => showToast({ message: t('settings.signOut.failed'), tone: 'error' }),
  });
}
