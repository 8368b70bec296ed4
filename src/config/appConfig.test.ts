import getAppConfig from '../../app.config';
import { parseAppConfig } from './appConfig';

jest.mock('tsx/cjs', () => ({}));

const RELEASE = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

describe('parseAppConfig', () => {
  it('needs only the API address', () => {
    expect(parseAppConfig({ ...RELEASE, EXPO_PUBLIC_SENTRY_DSN: '' })).toEqual({
      apiUrl: 'https://api.example.com',
    });
  });

  it('reads the optional settings', () => {
    const config = parseAppConfig({
      ...RELEASE,
      EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1',
      EXPO_PUBLIC_OPERATOR_NAME: 'Example',
      EXPO_PUBLIC_OPERATOR_EMAIL: 'privacy@example.com',
    });
    expect(config).toMatchObject({
      sentryDsn: 'https://key@sentry.example.com/1',
      operator: { name: 'Example', email: 'privacy@example.com' },
    });
  });

  it('accepts HTTP outside a release build', () => {
    const environment = { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://localhost:3000' };
    expect(parseAppConfig(environment).apiUrl).toBe('http://localhost:3000');
  });

  it.each([
    ['EXPO_PUBLIC_API_URL', undefined, 'must be an HTTPS URL'],
    ['EXPO_PUBLIC_API_URL', 'http://api.example.com', 'must be an HTTPS URL'],
    ['EXPO_PUBLIC_API_URL', 'api.example.com', 'must be an HTTPS URL'],
    ['EXPO_PUBLIC_SENTRY_DSN', 'https://sentry.example.com', 'must have the form'],
    ['EXPO_PUBLIC_OPERATOR_EMAIL', 'privacy', 'must be an email address'],
    ['EXPO_PUBLIC_OPERATOR_NAME', 'Example', 'and EXPO_PUBLIC_OPERATOR_EMAIL must be set together'],
  ])('rejects %s=%s in a release build', (name, value, problem) => {
    expect(() => parseAppConfig({ ...RELEASE, [name]: value })).toThrow(`${name} ${problem}`);
  });
});

describe('app.config.ts', () => {
  afterEach(() => jest.restoreAllMocks());

  it('stops a release build without an API address', () => {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'production' });
    expect(() => getAppConfig({ config: {} })).toThrow('EXPO_PUBLIC_API_URL');
  });
});
