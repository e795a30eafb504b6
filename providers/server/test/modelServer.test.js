import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { startModelServer } from '@askaround/test/helpers/modelServer.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import createAi from '../ai.js';

const PHOTO = { bytes: Buffer.from('picture'), contentType: 'image/jpeg', language: 'fr' };
const saying = (content) => ({ body: { choices: [{ message: { content } }] } });

async function aiAnswering(t, answer) {
  const { url, calls, close } = await startModelServer(answer);
  t.after(close);
  const ai = createAi({
    AI_EMBEDDING_URL: ` ${url}/ `,
    AI_EMBEDDING_MODEL: 'small',
    AI_EMBEDDING_KEY: 'secret',
    AI_VISION_URL: url,
    AI_VISION_MODEL: 'seeing',
  });
  return { ...ai, calls, close };
}

test('each job needs its own address and model, and has no default', () => {
  const url = 'http://127.0.0.1/v1';
  assert.throws(() => createAi({}), /set AI_EMBEDDING_URL or AI_VISION_URL/);
  assert.throws(() => createAi({ AI_VISION_URL: url }), /needs AI_VISION_MODEL/);
  assert.throws(() => createAi({ AI_EMBEDDING_MODEL: 'small' }), /AI_EMBEDDING_URL must look/);
  assert.equal(createAi({ AI_VISION_URL: url, AI_VISION_MODEL: 'seeing' }).embed, undefined);
});

test('vectors come back in the order of their texts', async (t) => {
  const data = [1, 0].map((index) => ({ index, embedding: [index, 0.5] }));
  const { embed, calls } = await aiAnswering(t, () => ({ body: { data } }));
  assert.deepEqual((await embed(['rice', 'beans'], {})).flat(), [0, 0.5, 1, 0.5]);
  const [{ path, headers, body }] = calls;
  assert.deepEqual([path, headers.authorization], ['/v1/embeddings', 'Bearer secret']);
  assert.deepEqual(body, { model: 'small', input: ['rice', 'beans'] });
});

test('a photo goes as a data address, with the buyer’s language and the answer’s schema', async (t) => {
  const answer = { text: 'Baskets blanches', category: 'stuffs' };
  const { describePhoto, calls } = await aiAnswering(t, () => saying(JSON.stringify(answer)));
  assert.deepEqual(await describePhoto(PHOTO, {}), answer);

  const [{ path, headers, body }] = calls;
  const [words, picture] = body.messages[0].content;
  assert.deepEqual([path, headers.authorization], ['/v1/chat/completions', undefined]);
  assert.match(words.text, /French/);
  assert.equal(picture.image_url.url, 'data:image/jpeg;base64,cGljdHVyZQ==');
  assert.deepEqual(body.response_format.json_schema.schema.required, ['text', 'category']);
});

test('a failure is reported with the server’s own reason', async (t) => {
  const failures = [
    [{ status: 404, body: { error: { message: 'no such model' } } }, /404: no such model/],
    [{ status: 400, body: { message: 'input too long' } }, /400: input too long/],
    [{ status: 503, body: '<html>Loading</html>' }, /503: Service Unavailable/],
    [{ body: '<html>Welcome</html>' }, SyntaxError],
    [{ body: { data: [{ index: 0, embedding: 'none' }], choices: [] } }, { name: 'ZodError' }],
  ];
  for (const [answer, expected] of failures) {
    const { embed, describePhoto } = await aiAnswering(t, () => answer);
    await assert.rejects(embed(['rice'], {}), expected);
    await assert.rejects(describePhoto(PHOTO, {}), expected);
  }
});

test('a description that is prose or names an unknown category is rejected', async (t) => {
  const prose = await aiAnswering(t, () => saying('These are shoes.'));
  await assert.rejects(prose.describePhoto(PHOTO, {}), SyntaxError);
  const invented = await aiAnswering(t, () => saying('{"text": "Shoes", "category": "footwear"}'));
  await assert.rejects(invented.describePhoto(PHOTO, {}), { name: 'ZodError' });
});

test('a silent server is left when the signal says, and a stopped one fails', async (t) => {
  const { embed, close } = await aiAnswering(t, () => new Promise(() => {}));
  const signal = AbortSignal.timeout(50);
  await assert.rejects(embed(['rice'], { signal }), { name: 'TimeoutError' });
  close();
  await assert.rejects(embed(['rice'], {}), /fetch failed/);
});

const SHOES = { text: 'Shoes', category: 'stuffs' };
const OUT_OF_TOKENS = {
  body: { choices: [{ message: { content: '' }, finish_reason: 'length' }] },
};

test('a thinking model is told not to think', async (t) => {
  const { describePhoto } = await aiAnswering(t, (body) =>
    body.reasoning_effort === 'none' ? saying(JSON.stringify(SHOES)) : OUT_OF_TOKENS,
  );
  assert.deepEqual(await describePhoto(PHOTO, {}), SHOES);
});

test('a server that rejects reasoning_effort is asked again without it', async (t) => {
  const { describePhoto } = await aiAnswering(t, (body) =>
    body.reasoning_effort ? { status: 400, body: {} } : saying(JSON.stringify(SHOES)),
  );
  assert.deepEqual(await describePhoto(PHOTO, {}), SHOES);
});

test('reasoning ahead of the answer is dropped', async (t) => {
  const content = `<think>Laces, so {shoes}.</think>\n${JSON.stringify(SHOES)}`;
  const { describePhoto } = await aiAnswering(t, () => saying(content));
  assert.deepEqual(await describePhoto(PHOTO, {}), SHOES);
});

test('an empty answer is reported with its finish_reason', async (t) => {
  const { describePhoto } = await aiAnswering(t, () => OUT_OF_TOKENS);
  await assert.rejects(describePhoto(PHOTO, {}), /finish_reason=length/);
});

test('of the calls that time out while a model loads, the first stays connected', async (t) => {
  const model = new EventEmitter();
  const { embed, calls } = await aiAnswering(t, async () => {
    await once(model, 'loaded');
    return { body: { data: [] } };
  });
  for (const callCount of [1, 2]) {
    const controller = new AbortController();
    const reply = embed(['rice'], { signal: controller.signal });
    await waitUntil(() => assert.equal(calls.length, callCount));
    controller.abort();
    await assert.rejects(reply, { name: 'AbortError' });
  }
  await waitUntil(() => assert.equal(calls[1].outcome, 'aborted'));
  model.emit('loaded');
  await waitUntil(() => assert.equal(calls[0].outcome, 'answered'));
});
