import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findTargetOn } from '@/domain/targets';
import { useLocalQuery } from '@/hooks/useLocalData';
import type { MainScreenProps } from '@/navigation/routes';
import { useDayStore } from '@/store/dayStore';
import { OnboardingScreen } from './OnboardingScreen';
import { TargetEditor } from './TargetEditor';

export function EditTargetsScreen({
  navigation,
}: MainScreenProps<'EditTargets'>): ReactElement | null {
  const { t } = useTranslation();
  const today = useDayStore((state) => state.today);
  const targets = useLocalQuery(['targets'], ({ goals }) => goals.getTargets(), {
    isSnapshot: true,
  });
  if (!targets) return null;

  const target = findTargetOn(targets, today);
  if (!target) return <OnboardingScreen />;
  return (
    <TargetEditor
      initialTarget={target}
      note={t('onboarding.editNote')}
      onSaved={() => navigation.goBack()}
    />
  );
}
