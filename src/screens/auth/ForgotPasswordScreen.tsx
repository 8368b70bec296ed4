import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, Screen } from '@/components/base';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import type { AuthScreenProps } from '@/navigation/routes';
import { ApiError } from '@/services/api/apiError';
import { AuthIntro } from './AuthIntro';
import { EmailField } from './CredentialFields';
import { useResetCodeRequest } from './useResetCodeRequest';

export function ForgotPasswordScreen({
  route,
  navigation,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useApiErrorMessage();
  const codeRequest = useResetCodeRequest();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ email: useFieldSchemas().email })),
    defaultValues: { email: route.params.email },
  });

  function showError(error: Error): void {
    const isEmailRefused = error instanceof ApiError && 'email' in error.fields;
    if (isEmailRefused) setError('email', { message: t('common.errors.email') });
    else setError('root', { message: getErrorMessage(error) });
  }

  function openReset({ email }: { email: string }): void {
    navigation.navigate('ResetPassword', { email });
  }

  function sendCode({ email }: { email: string }): void {
    // A second code would invalidate the first.
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, { onSuccess: () => openReset({ email }), onError: showError });
  }

  const submit = (): void => void handleSubmit(sendCode)();
  const requestError = formState.errors.root?.message;

  return (
    <Screen
      title={t('settings.passwordReset.title')}
      footer={
        <Button
          label={t('settings.passwordReset.send')}
          isLoading={codeRequest.isPending}
          onPress={submit}
        />
      }
    >
      <AuthIntro illustration="lock" message={t('settings.passwordReset.message')} />
      <EmailField
        control={control}
        name="email"
        autoFocus={!route.params.email}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {requestError && <Notice tone="error" message={requestError} />}
      <Button
        isSmall
        variant="text"
        label={t('settings.passwordReset.hasCode')}
        onPress={() => void handleSubmit(openReset)()}
      />
    </Screen>
  );
}
