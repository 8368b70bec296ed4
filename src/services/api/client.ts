import { create as createAxios, type AxiosRequestConfig } from 'axios';
import type { SessionStore } from '@/store/sessionStore';
import type { AppServices } from '../appServices';
import { ApiError, toApiError } from './apiError';
import type { Session } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

/** A 401 without one of these codes comes from a proxy and says nothing about the token. */
const TOKEN_REFUSAL_CODES = ['unauthorized', 'account_deleted'];

/** Both methods reject with an ApiError. */
export interface ApiClient {
  /** Calls a public route. */
  requestPublic: <Body>(config: AxiosRequestConfig) => Promise<Body>;
  /**
   * Calls a route with the access token, and refreshes the token once if it is refused. With
   * `userId`, the request is sent only while that user is signed in.
   */
  request: <Body>(config: AxiosRequestConfig, userId?: string) => Promise<Body>;
}

function isTokenRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && TOKEN_REFUSAL_CODES.includes(error.code);
}

export function createApiClient(http: AppServices['http'], sessionStore: SessionStore): ApiClient {
  const axios = createAxios({
    ...http,
    timeout: REQUEST_TIMEOUT_MS,
    // By default axios returns a truncated JSON body as a string.
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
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

  function getSession(userId: string | undefined): Session {
    const { session } = sessionStore.getState();
    if (session && (userId === undefined || session.user.id === userId)) return session;
    throw new ApiError('unauthorized', 401);
  }

  /** Only a refusal by the server ends the session; a network failure leaves it for a retry. */
  async function refreshSession(session: Session): Promise<void> {
    const { renewSession, endSession } = sessionStore.getState();
    try {
      const data = { refreshToken: session.refreshToken };
      const renewed = await requestPublic<Session>({ method: 'POST', url: '/auth/refresh', data });
      await renewSession(session, renewed);
    } catch (error) {
      if (isTokenRefusal(error) && isCurrent(session)) {
        await endSession(error.code === 'account_deleted' ? 'accountDeleted' : 'expired');
      }
      throw error;
    }
  }

  async function request<Body>(config: AxiosRequestConfig, userId?: string): Promise<Body> {
    const session = getSession(userId);
    try {
      return await requestAs(session, config);
    } catch (error) {
      if (!isTokenRefusal(error)) throw error;
      if (isCurrent(session)) {
        pendingRefresh ??= refreshSession(session).finally(() => (pendingRefresh = null));
        await pendingRefresh;
      }
      // A request of one account must never be repeated with another account's token.
      return requestAs(getSession(session.user.id), config);
    }
  }

  return { requestPublic, request };
}
