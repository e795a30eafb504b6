import { CATEGORIES } from '@askaround/common/categories';
import { z } from 'zod';
import { createModelClient } from './modelClient.js';

// The answer takes about 30 tokens. The rest is for a model whose thinking can't be turned off.
const MAX_REPLY_TOKENS = 2048;

const embeddingsReply = z.object({
  data: z.array(z.object({ index: z.int(), embedding: z.array(z.number()) })),
});
const chatReply = z.object({
  choices: z
    .array(
      z.object({
        message: z.object({ content: z.string().nullish() }),
        finish_reason: z.string().nullish(),
      }),
    )
    .min(1),
});
const description = z.object({ text: z.string(), category: z.enum(CATEGORIES) });

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

const buildPrompt = (language) =>
  'A shopper wants what this photo shows. Answer in JSON. In "text", name it in two to six ' +
  `${languageNames.of(language)} words, as they would type into a search box. In "category", ` +
  'give one of: stuffs (goods), services, stay (places to stay), bulk (wholesale), ' +
  'move (transport), cash (loans), food, swap.';

export function createEmbedder(server) {
  const postJson = createModelClient(server);
  return async (texts, { signal }) => {
    const { data } = embeddingsReply.parse(await postJson('/embeddings', { input: texts }, signal));
    return data.sort((a, b) => a.index - b.index).map(({ embedding }) => embedding);
  };
}

const buildChatRequest = ({ bytes, contentType, language }) => ({
  messages: [
    {
      role: 'user',
      content: [
        { type: 'text', text: buildPrompt(language) },
        {
          type: 'image_url',
          image_url: { url: `data:${contentType};base64,${bytes.toString('base64')}` },
        },
      ],
    },
  ],
  max_tokens: MAX_REPLY_TOKENS,
  response_format: {
    type: 'json_schema',
    json_schema: { name: 'description', schema: z.toJSONSchema(description) },
  },
});

function parseDescription(reply) {
  const [{ message, finish_reason: finishReason }] = chatReply.parse(reply).choices;
  // Some servers leave a thinking model's reasoning in `content`, ahead of its answer.
  const answer = message.content?.split('</think>').at(-1).trim();
  if (!answer) throw new Error(`The reply has no content (finish_reason=${finishReason})`);
  return description.parse(JSON.parse(answer));
}

export function createDescriber(server) {
  const postJson = createModelClient(server);
  return async (photo, { signal }) => {
    const request = buildChatRequest(photo);
    const requestCompletion = (body) => postJson('/chat/completions', body, signal);
    const reply = await requestCompletion({ ...request, reasoning_effort: 'none' }).catch(
      (error) => {
        // A server that doesn't know this value of `reasoning_effort` rejects the request.
        if (![400, 422].includes(error.status)) throw error;
        return requestCompletion(request);
      },
    );
    return parseDescription(reply);
  };
}
