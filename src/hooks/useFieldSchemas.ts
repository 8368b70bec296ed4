import { BOUNDS, isInRange, type Range } from '@tanjir/food-core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parseNumberInput } from '@/domain/numberInput';
import { useFormatter } from './useFormatter';

/** Schemas that parse a field's text, with error messages in the user's language. */
export interface FieldSchemas {
  number: (range: Range) => z.ZodType<number, string>;
  integer: (range: Range) => z.ZodType<number, string>;
  /** An empty field gives null. */
  optionalNumber: (range: Range) => z.ZodType<number | null, string>;
  name: z.ZodType<string, string>;
  optionalName: z.ZodType<string, string>;
  email: z.ZodType<string, string>;
  newPassword: z.ZodType<string, string>;
}

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const required = t('common.errors.required');

  function createOptionalNumber(range: Range): z.ZodType<number | null, string> {
    const bounds = { min: formatInput(range.min), max: formatInput(range.max) };
    return z
      .string()
      .trim()
      .refine((text) => text === '' || parseNumberInput(text) !== null, t('common.errors.number'))
      .transform(parseNumberInput)
      .refine(
        (value) => value === null || isInRange(value, range),
        t('common.errors.range', bounds),
      );
  }

  const createNumber = (range: Range): z.ZodType<number, string> =>
    createOptionalNumber(range).pipe(z.number(required));
  const createText = ({ max }: Range): z.ZodString =>
    z.string().max(max, t('common.errors.tooLong', { max }));
  const optionalName = z.string().trim().pipe(createText(BOUNDS.nameLength));
  const { passwordLength } = BOUNDS;

  return {
    number: createNumber,
    integer: (range) => createNumber(range).refine(Number.isInteger, t('common.errors.integer')),
    optionalNumber: createOptionalNumber,
    name: optionalName.refine((name) => name !== '', required),
    optionalName,
    email: z
      .string()
      .trim()
      .min(1, required)
      .pipe(z.email(t('common.errors.email'))),
    newPassword: createText(passwordLength).min(
      passwordLength.min,
      t('common.errors.passwordLength', { min: passwordLength.min }),
    ),
  };
}
