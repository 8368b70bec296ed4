import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createAccounts, type Accounts } from './accounts';
import { createEstimates, type Estimates } from './estimates';
import { createFoods, type Foods } from './foods';
import { HttpError, matchRoute, type RouteRequest, type Router } from './http';
import { createRecords, type Records } from './records';

/**
 * `timeout` fails at once and `unresponsive` after the request's own timeout. `lostReply` handles
 * the request and then fails like `offline`.
 */
export type NetworkState = 'online' | 'offline' | 'timeout' | 'unresponsive' | 'lostReply';

export interface ReceivedRequest {
  /** The method and the path, such as `POST /sync`. */
  route: string;
  body: unknown;
}

export interface InMemoryServer extends Router, Accounts, Records, Foods, Estimates {
  adapter: AxiosAdapter;
  /** The requests that reached the server, oldest first. */
  requests: ReceivedRequest[];
  /** Applies `state` to every route, or only to those that match `pattern`. */
  setNetwork: (state: NetworkState, pattern?: string) => void;
  /** Calls `listener` after each request is handled; the reply waits for its promise. */
  onRequestHandled: (listener: (request: ReceivedRequest) => Promise<void> | void) => void;
}

interface Route {
  pattern: string;
  handle: (request: RouteRequest, accessToken: string) => unknown;
}

async function failRequest(
  config: InternalAxiosRequestConfig,
  state: NetworkState,
): Promise<never> {
  if (state === 'unresponsive') await new Promise((resolve) => setTimeout(resolve, config.timeout));
  const isTimeout = state === 'timeout' || state === 'unresponsive';
  const code = isTimeout ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
  throw new AxiosError(`Request failed: networkState=${state}`, code, config);
}

/** Answers the app's requests through an axios adapter, without a socket. */
export function createInMemoryServer(): InMemoryServer {
  const routes: Route[] = [];
  const requests: ReceivedRequest[] = [];
  let network: { state: NetworkState; pattern: string } = { state: 'online', pattern: '.*' };
  let notifyListener: Parameters<InMemoryServer['onRequestHandled']>[0] = () => undefined;

  const router: Router = {
    addPublicRoute(pattern, handler) {
      routes.unshift({ pattern, handle: (request) => handler(request as RouteRequest<never>) });
    },
    addRoute(pattern, handler) {
      routes.unshift({
        pattern,
        handle: (request, accessToken) =>
          handler({ ...(request as RouteRequest<never>), user: authenticateUser(accessToken) }),
      });
    },
  };
  const { accounts, authenticateUser } = createAccounts(router);

  async function handleRequest(
    { route, body }: ReceivedRequest,
    config: InternalAxiosRequestConfig,
  ): Promise<{ status: number; data: unknown }> {
    const accessToken = String(config.headers.Authorization).replace('Bearer ', '');
    const query = { ...(config.params as Record<string, string> | undefined) };
    try {
      for (const { pattern, handle } of routes) {
        const params = matchRoute(pattern, route);
        if (!params) continue;
        const data = await handle({ body, params, query }, accessToken);
        return data === undefined
          ? { status: 204, data: '' }
          : { status: 200, data: JSON.stringify(data) };
      }
      throw new HttpError(404, 'not_found');
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { status: error.body.statusCode, data: JSON.stringify(error.body) };
    }
  }

  const adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const state = matchRoute(network.pattern, route) ? network.state : 'online';
    if (state !== 'online' && state !== 'lostReply') return failRequest(config, state);

    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body };
    requests.push(request);
    const result = await handleRequest(request, config);
    await notifyListener(request);
    if (state === 'lostReply') return failRequest(config, state);

    const response = { ...result, statusText: '', headers: {}, config };
    if (response.status < 400) return response;
    const message = `Request failed: status=${response.status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
  };

  return {
    ...router,
    ...accounts,
    ...createRecords(router),
    ...createFoods(router),
    ...createEstimates(router),
    adapter,
    requests,
    setNetwork: (state, pattern = '.*') => void (network = { state, pattern }),
    onRequestHandled: (listener) => void (notifyListener = listener),
  };
}
