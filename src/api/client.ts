/** The HTTP client behind the generated API functions. It adds the access token and renews it. */
import { type AxiosRequestConfig, create } from 'axios';

import { convertToApiError, getErrorCode } from './errors';
import { clearLogin, type Login, saveLogin, useLoginStore } from './login';

const REQUEST_TIMEOUT_MS = 20_000;

// `indexes: null` sends a list as `status=a&status=b`.
const httpClient = create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

let pendingRefresh: Promise<void> | null = null;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function buildApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function buildAuthorizationHeaders(login: Login | null): Record<string, string> {
  return login ? { Authorization: `Bearer ${login.accessToken}` } : {};
}

/** Rejects with an `ApiError`. */
export async function sendRequest<Data>(
  request: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Data> {
  const config = { ...request, ...options, headers: Object.assign({}, request.headers, options?.headers) };
  const { login } = useLoginStore.getState();
  try {
    return await sendOnce<Data>(config, login);
  } catch (error) {
    if (!login || getErrorCode(error) !== 'unauthenticated') throw error;
    await renewLogin(login);
    const renewedLogin = useLoginStore.getState().login;
    // A request never goes out as another user who signed in meanwhile.
    if (renewedLogin?.userId !== login.userId) throw error;
    return sendOnce<Data>(config, renewedLogin);
  }
}

/** Replaces the tokens of `expiredLogin`. Concurrent callers share one refresh. */
export async function renewLogin(expiredLogin: Login): Promise<void> {
  if (!isCurrentLogin(expiredLogin)) return;
  pendingRefresh ??= refreshLogin(expiredLogin).finally(() => {
    pendingRefresh = null;
  });
  await pendingRefresh;
}

/** Only a refusal ends the login; a network error leaves it for the next attempt. */
async function refreshLogin(login: Login): Promise<void> {
  const request = { method: 'POST', url: '/auth/refresh', data: { refreshToken: login.refreshToken } };
  try {
    const renewedLogin = await sendOnce<Login>(request, null);
    if (isCurrentLogin(login)) await saveLogin(renewedLogin);
  } catch (error) {
    if (getErrorCode(error) !== 'unauthenticated') throw error;
    if (isCurrentLogin(login)) await clearLogin();
  }
}

function isCurrentLogin(login: Login): boolean {
  return useLoginStore.getState().login === login;
}

async function sendOnce<Data>(config: AxiosRequestConfig, login: Login | null): Promise<Data> {
  try {
    const headers = Object.assign({}, config.headers, buildAuthorizationHeaders(login));
    return (await httpClient.request<Data>({ ...config, headers })).data;
  } catch (error) {
    const apiError = convertToApiError(error);
    if (getErrorCode(apiError) === 'subscription_inactive' && useLoginStore.getState().login) {
      useLoginStore.setState({ isSubscriptionInactive: true });
    }
    throw apiError;
  }
}
