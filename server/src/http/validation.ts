import { type ArgumentMetadata, Injectable, type PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { type FieldErrors, ValidationError } from './api-error.js';

/** Bounds the error body of a request that has thousands of invalid array elements. */
const MAX_FIELD_ERROR_COUNT = 20;

type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; fields: FieldErrors };

function getFieldCode(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_small' || issue.code === 'too_big') return issue.code;
  return issue.input === undefined || issue.input === null ? 'required' : 'invalid';
}

export function validateInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): ValidationResult<Value> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { isValid: true, value: result.data };
  const fields: FieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
    fields[issue.path.join('.') || 'body'] ??= getFieldCode(issue);
  }
  return { isValid: false, fields };
}

/** Validates every parameter that is declared with a zod `schema` option. */
@Injectable()
export class ValidationPipe implements PipeTransform {
  transform(input: unknown, { schema, data: parameterName }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) return input;
    if (parameterName === undefined) return this.parseInput(schema, input ?? {});
    const wrapperSchema = z.object({ [parameterName]: schema });
    return this.parseInput(wrapperSchema, { [parameterName]: input })[parameterName];
  }

  private parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
    const result = validateInput(schema, input);
    if (!result.isValid) throw new ValidationError(result.fields);
    return result.value;
  }
}
