import { z } from 'zod';

/** The publisher that the Terms and the Privacy Policy name. */
export interface Operator {
  name: string;
  email: string;
}

export interface AppConfig {
  apiUrl: string;
  sentryDsn?: string;
  operator?: Operator;
}

type Environment = Record<string, string | undefined>;

const SENTRY_DSN_PATTERN = /^https:\/\/\w+@[^/]+\/(.+\/)?\d+$/;

function createApiUrlSchema(isRelease: boolean): z.ZodType<string> {
  const protocol = isRelease ? /^https$/ : /^https?$/;
  const error = isRelease ? 'must be an HTTPS URL in a release build' : 'must be an HTTP(S) URL';
  return z.url({ protocol, error });
}

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function parseAppConfig(environment: Environment): AppConfig {
  const schema = z
    .object({
      EXPO_PUBLIC_API_URL: createApiUrlSchema(environment.NODE_ENV === 'production'),
      EXPO_PUBLIC_SENTRY_DSN: z
        .string()
        .regex(SENTRY_DSN_PATTERN, 'must have the form https://KEY@HOST/PROJECT_ID')
        .optional(),
      EXPO_PUBLIC_OPERATOR_NAME: z.string().trim().optional(),
      EXPO_PUBLIC_OPERATOR_EMAIL: z.email('must be an email address').optional(),
    })
    .refine((values) => !values.EXPO_PUBLIC_OPERATOR_NAME === !values.EXPO_PUBLIC_OPERATOR_EMAIL, {
      path: ['EXPO_PUBLIC_OPERATOR_NAME'],
      error: 'and EXPO_PUBLIC_OPERATOR_EMAIL must be set together',
    });

  const entries = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(entries));
  if (error) {
    const messages = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid app configuration: ${messages.join('; ')}`);
  }
  const { EXPO_PUBLIC_OPERATOR_NAME: name, EXPO_PUBLIC_OPERATOR_EMAIL: email } = data;
  return {
    apiUrl: data.EXPO_PUBLIC_API_URL,
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN,
    operator: name && email ? { name, email } : undefined,
  };
}
