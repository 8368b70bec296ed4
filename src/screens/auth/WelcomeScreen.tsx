import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { useStore } from 'zustand';
import { AppText, Button, Notice } from '@/components/base';
import { Hero } from '@/components/Hero';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRuntime } from '@/hooks/useRuntime';
import type { AuthScreenProps } from '@/navigation/routes';
import { logIn } from '@/services/api/authApi';
import type { Credentials } from '@/services/api/types';
import { layout, SPACING } from '@/theme';
import { EmailField, PasswordField } from './CredentialFields';

/** The height that the form needs; the artwork takes the rest of the screen. */
const FORM_HEIGHT = 452;
const MIN_HERO_HEIGHT = 140;
/** From a focused field to the bottom of the sign-in button, so that the keyboard leaves it visible. */
const SIGN_IN_BUTTON_OFFSET = 190;

function SignOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useStore(useRuntime().sessionStore, (state) => state.signOutReason);
  if (reason === 'expired') return <Notice message={t('auth.sessionExpired')} />;
  if (reason === 'accountDeleted') return <Notice message={t('auth.accountDeleted')} />;
  return null;
}

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { api, sessionStore } = useRuntime();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const getErrorMessage = useApiErrorMessage();
  const schema = z.object({
    email: useFieldSchemas().email,
    password: z.string().min(1, t('common.errors.required')),
  });
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: async (credentials: Credentials) =>
      sessionStore.getState().saveSession(await logIn(api, credentials)),
  });
  const submit = (): void => void handleSubmit((credentials) => signIn.mutate(credentials))();

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={SIGN_IN_BUTTON_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom }}
    >
      <Hero height={Math.max(MIN_HERO_HEIGHT, height - top - bottom - FORM_HEIGHT)} />
      <View style={[layout.stack, styles.form]}>
        <View style={styles.heading}>
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <AppText color="textSecondary">{t('auth.tagline')}</AppText>
        </View>
        <EmailField
          control={control}
          name="email"
          isLabelHidden
          placeholder={t('auth.email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          isLabelHidden
          placeholder={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
        <Button
          isSmall
          variant="text"
          label={t('settings.passwordReset.link')}
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          style={styles.forgotLink}
        />
        {signIn.error ? (
          <Notice tone="error" message={getErrorMessage(signIn.error)} />
        ) : (
          <SignOutNotice />
        )}
        <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={submit} />
        <Button
          label={t('auth.signUp')}
          variant="secondary"
          onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
        />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  form: { padding: SPACING.xl, paddingBottom: SPACING.lg },
  forgotLink: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  heading: { marginBottom: SPACING.xs },
});
