import { zodResolver } from '@hookform/resolvers/zod';
import { BOUNDS } from '@tanjir/food-core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormField, Notice, Screen } from '@/components/base';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRuntime } from '@/hooks/useRuntime';
import type { AuthScreenProps } from '@/navigation/routes';
import { ApiError } from '@/services/api/apiError';
import { resetPassword } from '@/services/api/authApi';
import { showToast } from '@/store/toastStore';
import { AuthIntro } from './AuthIntro';
import { PasswordField } from './CredentialFields';
import { ResendCodeButton } from './ResendCodeButton';

const CODE_LENGTH = 8;

/** A pasted code may bring spaces or a dash with it. */
function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const { api, sessionStore } = useRuntime();
  const getErrorMessage = useApiErrorMessage();
  const codeSchema = z
    .string()
    .overwrite(extractDigits)
    .length(CODE_LENGTH, t('settings.passwordReset.codeFormat', { length: CODE_LENGTH }));
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(z.object({ code: codeSchema, password: useFieldSchemas().newPassword })),
    defaultValues: { code: '', password: '' },
  });

  function showError(error: Error): void {
    const { code, password } = error instanceof ApiError ? error.fields : {};
    if (code) setError('code', { message: t('settings.passwordReset.invalidCode') });
    else if (password) setError('password', { message: t('auth.passwordRefused') });
    else setError('root', { message: getErrorMessage(error) });
  }

  const reset = useMutation({
    mutationFn: async (values: { code: string; password: string }) =>
      sessionStore.getState().saveSession(await resetPassword(api, { email, ...values })),
    onSuccess: () => showToast({ message: t('settings.passwordReset.changed') }),
    onError: showError,
  });
  const submit = (): void => void handleSubmit((values) => reset.mutate(values))();
  const requestError = formState.errors.root?.message;

  return (
    <Screen
      title={t('settings.passwordReset.resetTitle')}
      footer={
        <Button
          label={t('settings.passwordReset.submit')}
          isLoading={reset.isPending}
          onPress={submit}
        />
      }
    >
      <AuthIntro
        illustration="envelope"
        message={t('settings.passwordReset.resetMessage', { email })}
      />
      <FormField
        control={control}
        name="code"
        label={t('settings.passwordReset.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        onChangeText={(text) => {
          if (extractDigits(text).length === CODE_LENGTH) setFocus('password');
        }}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('settings.passwordReset.newPassword')}
        autoComplete="new-password"
        hint={t('auth.passwordHint', { min: BOUNDS.passwordLength.min })}
        onSubmitEditing={submit}
      />
      {requestError && <Notice tone="error" message={requestError} />}
      <ResendCodeButton email={email} />
    </Screen>
  );
}
