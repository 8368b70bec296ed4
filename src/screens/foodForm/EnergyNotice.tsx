import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components/base';
import type { EnergyAdvice } from '@/domain/customFood';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme';

interface EnergyNoticeProps {
  advice: EnergyAdvice;
  onApply: (kcal: number) => void;
}

export function EnergyNotice({ advice, onApply }: EnergyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const kcal = useFormatter().formatKcal(advice.suggestedKcal);
  return (
    <View style={layout.tightStack}>
      <Notice
        tone={advice.kind === 'missing' ? 'info' : 'warning'}
        message={t(`foodForm.energy.${advice.kind}`, { kcal })}
      />
      <Button
        label={t('foodForm.energy.apply', { kcal })}
        icon="calculator-outline"
        variant="secondary"
        isSmall
        onPress={() => onApply(advice.suggestedKcal)}
      />
    </View>
  );
}
