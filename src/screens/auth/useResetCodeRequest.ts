import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLanguage } from '@/hooks/useFormatter';
import { useRuntime } from '@/hooks/useRuntime';
import { requestResetCode } from '@/services/api/authApi';

/** Has a reset code mailed, in the app's language, to the address passed to `mutate`. */
export function useResetCodeRequest(): UseMutationResult<void, Error, string> {
  const { api } = useRuntime();
  const language = useLanguage();
  return useMutation({ mutationFn: (email: string) => requestResetCode(api, { email, language }) });
}
