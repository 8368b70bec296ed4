import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Button, Screen } from '@/components/base';
import type { Body } from '@/domain/records';
import { suggestTarget } from '@/domain/targets';
import { useLocalQuery } from '@/hooks/useLocalData';
import { useMainNavigation } from '@/navigation/routes';
import { useDayStore } from '@/store/dayStore';
import { BodyFields } from './BodyFields';
import { TargetEditor } from './TargetEditor';
import { useBodyForm } from './useBodyForm';

function OnboardingSteps({ storedBody }: { storedBody: Partial<Body> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const currentYear = useDayStore((state) => Number(state.today.slice(0, 4)));
  const form = useBodyForm(storedBody, currentYear);
  const [body, setBody] = useState<Body | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // Every way of going back from the second step returns to the first.
  usePreventRemove(body !== null && !isSaved, () => setBody(null));
  useEffect(() => {
    if (isSaved) navigation.popTo('Tabs');
  }, [isSaved, navigation]);

  if (body) {
    const hasNewWeight = body.weightKg !== storedBody.weightKg;
    return (
      <TargetEditor
        headerAction={<Badge label={t('onboarding.step', { step: 2 })} />}
        initialTarget={suggestTarget(body.profile, body.weightKg, currentYear)}
        note={t('onboarding.suggestionNote')}
        body={hasNewWeight ? body : { profile: body.profile }}
        onSaved={() => setIsSaved(true)}
      />
    );
  }

  return (
    <Screen
      title={t('onboarding.bodyTitle')}
      headerAction={<Badge label={t('onboarding.step', { step: 1 })} />}
      footer={
        <Button
          label={t('onboarding.calculate')}
          onPress={() => void form.handleSubmit((submitted) => setBody(submitted))()}
        />
      }
    >
      <AppText color="textSecondary">{t('onboarding.bodyIntro')}</AppText>
      <BodyFields form={form} />
    </Screen>
  );
}

/** Sets the first target, and recalculates it later from Settings. */
export function OnboardingScreen(): ReactElement | null {
  const storedBody = useLocalQuery(['body'], ({ goals }) => goals.getBody(), { isSnapshot: true });
  return storedBody ? <OnboardingSteps storedBody={storedBody} /> : null;
}
