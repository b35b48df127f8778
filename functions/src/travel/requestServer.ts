const REQUEST_TIMEOUT_MS = 8000;

/** Requests `path` below `baseUrl`, which can have a path and a trailing slash of its own. */
export function requestServer(
  baseUrl: string,
  path: string,
  init?: RequestInit,
): Promise<Response> {
  return fetch(baseUrl.replace(/\/$/, '') + path, {
    ...init,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}
