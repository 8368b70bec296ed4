import type { Provenance } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base';

/** Says where a food's values come from. */
export function SourceNote({ provenance }: { provenance: Provenance | null }): ReactElement {
  const { t } = useTranslation();

  function describeSource(): string {
    if (!provenance) return t('portion.source.own');
    if (provenance.kind === 'recipe') return t('portion.source.recipe');
    const reference = [provenance.reference, provenance.year].filter(Boolean).join(', ');
    const source = t('portion.source.reference', { reference });
    return provenance.isKcalCalculated ? `${source} ${t('portion.source.calculated')}` : source;
  }

  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {describeSource()}
    </AppText>
  );
}
