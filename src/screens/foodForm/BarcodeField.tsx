import { getInStoreItemCode, hasValidCheckDigit, normalizeBarcode } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/base';
import type { FoodForm } from './useFoodForm';

export function BarcodeField({ form: { control } }: { form: FoodForm }): ReactElement {
  const { t } = useTranslation();
  const barcode = normalizeBarcode(useWatch({ control, name: 'barcode' }));
  return (
    <FormField
      control={control}
      name="barcode"
      label={t('barcode.codeLabel')}
      icon="barcode-outline"
      placeholder={t('foodForm.optional')}
      inputMode="numeric"
      warning={barcode && !hasValidCheckDigit(barcode) ? t('barcode.wrongCheckDigit') : undefined}
      hint={barcode && getInStoreItemCode(barcode) ? t('foodForm.inStoreHint') : undefined}
    />
  );
}
