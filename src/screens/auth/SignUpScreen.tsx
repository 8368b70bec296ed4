import { zodResolver } from '@hookform/resolvers/zod';
import { BOUNDS } from '@tanjir/food-core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, Screen } from '@/components/base';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRuntime } from '@/hooks/useRuntime';
import type { AuthScreenProps } from '@/navigation/routes';
import { LegalConsent } from '@/screens/legal/LegalConsent';
import { ApiError } from '@/services/api/apiError';
import { signUp } from '@/services/api/authApi';
import type { Credentials } from '@/services/api/types';
import { AuthIntro } from './AuthIntro';
import { EmailField, PasswordField } from './CredentialFields';

export function SignUpScreen({ route }: AuthScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const { api, sessionStore } = useRuntime();
  const getErrorMessage = useApiErrorMessage();
  const fields = useFieldSchemas();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(z.object({ email: fields.email, password: fields.newPassword })),
    defaultValues: { email: route.params.email, password: '' },
  });

  function showError(error: Error): void {
    const { email, password } = error instanceof ApiError ? error.fields : {};
    if (email === 'email_taken') setError('email', { message: t('auth.emailTaken') });
    else if (email) setError('email', { message: t('common.errors.email') });
    else if (password) setError('password', { message: t('auth.passwordRefused') });
    else setError('root', { message: getErrorMessage(error) });
  }

  const createAccount = useMutation({
    mutationFn: async (credentials: Credentials) =>
      sessionStore.getState().saveSession(await signUp(api, credentials), { isNewAccount: true }),
    onError: showError,
  });
  const submit = (): void => void handleSubmit((values) => createAccount.mutate(values))();
  const requestError = formState.errors.root?.message;

  return (
    <Screen
      title={t('auth.signUpTitle')}
      footer={
        <Button label={t('auth.signUp')} isLoading={createAccount.isPending} onPress={submit} />
      }
    >
      <AuthIntro illustration="burek" message={t('auth.signUpIntro')} />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={t('auth.passwordHint', { min: BOUNDS.passwordLength.min })}
        onSubmitEditing={submit}
      />
      {requestError && <Notice tone="error" message={requestError} />}
      <LegalConsent />
    </Screen>
  );
}
