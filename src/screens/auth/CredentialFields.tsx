import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, IconButton, type FormFieldProps } from '@/components/base';

type CredentialFieldProps<Values extends FieldValues, Output> = Omit<
  FormFieldProps<Values, Output>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      label={t('auth.password')}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
