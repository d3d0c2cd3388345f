import axios, {
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { endSession, useSession } from '@/stores/session';
import { API_URL } from './api-url';
import { ApiFailure, OTHER_ACCOUNT, toFailure } from './failure';
import { isAwaitingSignIn, promptSignIn } from './sign-in-prompt';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** For calls that the user did not ask for: a 401 ends the session without opening Sign-in. */
    background?: boolean;
  }
}

const TIMEOUT_MS = 15_000;

export const api = axios.create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

function bearer(): string | undefined {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
}

/** The session outlives a 401 until Sign-in is abandoned, so that the form beneath keeps its place. */
async function signInAndResend(error: unknown): Promise<AxiosResponse> {
  const failure = toFailure(error);
  const request = isAxiosError(error) ? error.config : undefined;
  if (
    failure.kind !== 'unauthorized' ||
    !request ||
    request.url?.startsWith('/auth/')
  )
    throw failure;

  const sender = useSession.getState().user;
  if (!request.background && (await promptSignIn())) {
    // What one account asked for, its own deletion say, must never be done to another.
    if (sender && sender.id !== useSession.getState().user?.id)
      throw new ApiFailure('unauthorized', { code: OTHER_ACCOUNT });
    return api.request({ ...request, background: true });
  }
  if (request.headers.Authorization === bearer() && !isAwaitingSignIn())
    await endSession();
  throw failure;
}

api.interceptors.request.use((request) => {
  request.headers.Authorization = bearer();
  return request;
});
api.interceptors.response.use(undefined, signInAndResend);

export async function getJson<Body>(
  path: string,
  params?: object,
  config?: AxiosRequestConfig,
): Promise<Body> {
  return (await api.get<Body>(path, { ...config, params })).data;
}
