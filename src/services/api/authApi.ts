import type { ApiClient } from './client';
import type { Credentials, Session } from './types';

export function signUp(api: ApiClient, data: Credentials): Promise<Session> {
  return api.requestPublic({ method: 'POST', url: '/auth/signup', data });
}

export function logIn(api: ApiClient, data: Credentials): Promise<Session> {
  return api.requestPublic({ method: 'POST', url: '/auth/login', data });
}
