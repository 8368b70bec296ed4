import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice } from '@/components/base';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useResetCodeRequest } from './useResetCodeRequest';

/** Gives a mail time to arrive, since each new code invalidates the previous one. */
const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useApiErrorMessage();
  const { mutate, error, isPending, isSuccess } = useResetCodeRequest();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setSeconds((previous) => previous - 1), 1000);
    return () => clearInterval(interval);
  }, [isWaiting]);

  return (
    <>
      {isSuccess && <Notice tone="success" message={t('settings.passwordReset.resent')} />}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {isWaiting ? (
        <AppText variant="secondary" color="textSecondary" isCentered isNumeric>
          {t('settings.passwordReset.resendIn', { seconds })}
        </AppText>
      ) : (
        <Button
          isSmall
          variant="text"
          label={t('settings.passwordReset.resend')}
          isLoading={isPending}
          onPress={() => mutate(email, { onSuccess: () => setSeconds(RESEND_DELAY_SECONDS) })}
        />
      )}
    </>
  );
}
