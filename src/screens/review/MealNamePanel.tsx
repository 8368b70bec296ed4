import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormField, Panel } from '@/components/base';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';

interface MealNamePanelProps {
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function MealNamePanel({ onSubmit, onClose }: MealNamePanelProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: useFieldSchemas().name })),
    defaultValues: { name: '' },
  });
  const submit = (): void => void handleSubmit(({ name }) => onSubmit(name))();

  return (
    <Panel
      title={t('estimates.review.saveAsMeal')}
      onClose={onClose}
      footer={<Button label={t('estimates.review.saveAndLog')} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('estimates.review.mealName')}
        placeholder={t('meals.namePlaceholder')}
        hint={t('estimates.review.mealHint')}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
    </Panel>
  );
}
