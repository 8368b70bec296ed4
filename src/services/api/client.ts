import { create as createAxios, type AxiosRequestConfig } from 'axios';
import type { SessionStore } from '@/store/sessionStore';
import type { AppServices } from '../appServices';
import { ApiError, toApiError } from './apiError';
import type { Session } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Both methods reject with an ApiError. */
export interface ApiClient {
  /** Calls a public route. */
  requestPublic: <Body>(config: AxiosRequestConfig) => Promise<Body>;
  /** Calls a route with the access token, and refreshes the token once if it is refused. */
  request: <Body>(config: AxiosRequestConfig) => Promise<Body>;
}

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

export function createApiClient(http: AppServices['http'], sessionStore: SessionStore): ApiClient {
  const axios = createAxios({
    ...http,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  let pendingRefresh: Promise<void> | null = null;

  async function requestPublic<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return (await axios.request<Body>(config)).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  function requestAs<Body>(session: Session, config: AxiosRequestConfig): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${session.accessToken}` };
    return requestPublic({ ...config, headers });
  }

  function isCurrent(session: Session): boolean {
    return sessionStore.getState().session === session;
  }

  /** Only a refusal by the server ends the session; a network failure leaves it for a retry. */
  async function refreshSession(session: Session): Promise<void> {
    const { saveSession, endSession } = sessionStore.getState();
    try {
      const data = { refreshToken: session.refreshToken };
      const renewed = await requestPublic<Session>({ method: 'POST', url: '/auth/refresh', data });
      if (isCurrent(session)) await saveSession(renewed);
    } catch (error) {
      if (isUnauthorized(error) && isCurrent(session)) {
        await endSession(error.code === 'account_deleted' ? 'accountDeleted' : 'expired');
      }
      throw error;
    }
  }

  async function request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { session } = sessionStore.getState();
    if (!session) throw new ApiError('unauthorized', 401);
    try {
      return await requestAs(session, config);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (isCurrent(session)) {
        pendingRefresh ??= refreshSession(session).finally(() => (pendingRefresh = null));
        await pendingRefresh;
      }
      const renewed = sessionStore.getState().session;
      // A request of one account must never be repeated with another account's token.
      if (renewed?.user.id !== session.user.id) throw error;
      return requestAs(renewed, config);
    }
  }

  return { requestPublic, request };
}
