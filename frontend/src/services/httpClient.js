import { endRejectedSession } from '../store/sessionSlice';
import { i18n } from './i18n';

function toAppError({ response }) {
  const apiError = response?.data?.error;
  if (!apiError) {
    return { code: 'unreachable', message: i18n.t('common.unreachable'), canRetry: true };
  }
  const { status } = response;
  return { ...apiError, status, canRetry: status >= 500 || status === 429 };
}

/** Sends one request with the session's token, and returns `{data}` or `{error}`. */
export async function sendRequest(request, { dispatch, getState, extra, signal }) {
  const { method = 'get', body, headers, ...axiosOptions } = request;
  const { token } = getState().session;
  try {
    const { data } = await extra.server.request({
      ...axiosOptions,
      method,
      signal,
      data: body,
      headers: {
        'Accept-Language': i18n.language,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    return { data };
  } catch (axiosError) {
    const error = toAppError(axiosError);
    if (error.status === 401 && token) dispatch(endRejectedSession(token));
    return { error };
  }
}
