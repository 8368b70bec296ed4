import type { ApiClient } from './client';
import type { Credentials, Schemas, Session } from './types';

export function signUp(api: ApiClient, data: Credentials): Promise<Session> {
  return api.requestPublic({ method: 'POST', url: '/auth/signup', data });
}

export function logIn(api: ApiClient, data: Credentials): Promise<Session> {
  return api.requestPublic({ method: 'POST', url: '/auth/login', data });
}

export function logOut(api: ApiClient, data: Schemas['RefreshRequest']): Promise<void> {
  return api.requestPublic({ method: 'POST', url: '/auth/logout', data });
}

export function requestResetCode(api: ApiClient, data: Schemas['ForgotRequest']): Promise<void> {
  return api.requestPublic({ method: 'POST', url: '/auth/forgot', data });
}

export function resetPassword(api: ApiClient, data: Schemas['ResetRequest']): Promise<Session> {
  return api.requestPublic({ method: 'POST', url: '/auth/reset', data });
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.request({ method: 'DELETE', url: '/account' });
}
