import type { Food } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ExternalLink } from '@/components/base';
import { OPEN_FOOD_FACTS } from '@/config/openFoodFacts';
import { SPACING } from '@/theme';

function ProductLinks({ food }: { food: Food }): ReactElement {
  const { name, url, licence } = OPEN_FOOD_FACTS;
  // A custom food can hold a product's values under another barcode.
  const productUrl = food.source === 'custom' ? url : `${url}/product/${food.barcode}`;
  return (
    <View style={styles.links}>
      <ExternalLink label={name} url={productUrl} />
      <ExternalLink label={licence.name} url={licence.url} />
    </View>
  );
}

/** Says where a food's values come from. */
export function SourceNote({ food }: { food: Food }): ReactElement {
  const { t } = useTranslation();
  const { provenance } = food;

  function describeSource(): string {
    if (!provenance) return t('portion.source.own');
    if (provenance.kind === 'recipe') return t('portion.source.recipe');
    const reference = [provenance.reference, provenance.year].filter(Boolean).join(', ');
    const source = t('portion.source.reference', { reference });
    return provenance.isKcalCalculated ? `${source} ${t('portion.source.calculated')}` : source;
  }

  return (
    <View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {describeSource()}
      </AppText>
      {provenance?.kind === 'openFoodFacts' && <ProductLinks food={food} />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
