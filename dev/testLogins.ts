export const TEST_PASSWORD = 'tanjir123';
export const NEW_USER_EMAIL = 'novi@tanjir.test';
export const SUBSCRIBER_EMAIL = 'pretplatnik@tanjir.test';

/** The fake store starts with a subscription for the subscriber and for its `+` addresses. */
export function isSubscriberEmail(email: string): boolean {
  return email.replace(/\+[^@]*/, '') === SUBSCRIBER_EMAIL;
}
