import { useTranslation } from 'react-i18next';
import { ApiError } from '@/services/api/apiError';

/** Returns a function that explains a failed request which no single field caused. */
export function useApiErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (!(error instanceof ApiError)) return t('common.errors.unexpected');
    if (error.isNetworkFailure) return t('common.errors.noConnection');
    if (error.code === 'invalid_credentials') return t('common.errors.wrongCredentials');
    if (error.code === 'rate_limited') return t('common.errors.rateLimited');
    return t('common.errors.unexpected');
  };
}
