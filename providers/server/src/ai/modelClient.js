const MODEL_LOAD_TIMEOUT_MS = 5 * 60_000;

async function fetchJson({ url, model, key }, path, body, signal) {
  const response = await fetch(url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(key && { Authorization: `Bearer ${key}` }) },
    body: JSON.stringify({ model, ...body }),
    // Buyers' words and photos go only to the address that was set.
    redirect: 'error',
    signal,
  });
  if (response.ok) return response.json();
  const { status, statusText } = response;
  const failure = await response.json().catch(() => null);
  const reason = failure?.error?.message ?? failure?.message ?? statusText;
  throw Object.assign(new Error(`The model server answered ${status}: ${reason}`), { status });
}

/**
 * Returns `postJson(path, body, signal)`, which rejects as soon as `signal` aborts.
 *
 * Ollama stops loading a model when its client disconnects, so a model that loads more slowly than
 * the caller's timeout would never load. One aborted call at a time therefore keeps its connection.
 */
export function createModelClient(server) {
  let hasBackgroundCall = false;

  async function finishInBackground(reply, connection) {
    if (hasBackgroundCall) return connection.abort();
    hasBackgroundCall = true;
    const timer = setTimeout(() => connection.abort(), MODEL_LOAD_TIMEOUT_MS);
    await Promise.allSettled([reply]);
    clearTimeout(timer);
    hasBackgroundCall = false;
  }

  return (path, body, signal) =>
    new Promise((resolve, reject) => {
      const connection = new AbortController();
      const reply = fetchJson(server, path, body, connection.signal);
      function handleAbort() {
        reject(signal.reason);
        finishInBackground(reply, connection);
      }
      signal?.addEventListener('abort', handleAbort);
      reply.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
    });
}
