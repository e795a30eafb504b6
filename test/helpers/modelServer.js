import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A model server on loopback that keeps its `calls`. `answer(body)` gives `{status, body}`. */
export async function startModelServer(answer) {
  const calls = [];
  const server = createServer(async (request, response) => {
    const call = { path: request.url, headers: request.headers, body: await json(request) };
    calls.push(call);
    response.on('close', () => (call.outcome = response.writableEnded ? 'answered' : 'aborted'));
    const { status = 200, body } = await answer(call.body);
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    calls,
    close: () => server.close().closeAllConnections(),
  };
}
