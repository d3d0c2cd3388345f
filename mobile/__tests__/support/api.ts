import { AxiosError } from 'axios';
import { api } from '@/lib/api';

/**
 * Answers the app's requests with `answer(request)`: `{ status?, data }`, 'offline' or 'timeout'.
 * Returns the list of requests made.
 */
export function answerApi(answer) {
  const requests = [];
  api.defaults.adapter = async (config) => {
    requests.push(config);
    const reply = await answer(config);
    if (reply === 'offline')
      throw new AxiosError('offline', AxiosError.ERR_NETWORK, config);
    if (reply === 'timeout')
      throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
    const response = {
      status: 200,
      statusText: '',
      headers: {},
      config,
      ...reply,
    };
    if (response.status < 400) return response;
    throw new AxiosError(
      'refused',
      AxiosError.ERR_BAD_REQUEST,
      config,
      null,
      response,
    );
  };
  return requests;
}
