import { CATEGORIES } from '@askaround/common/categories';
import { z } from 'zod';

const embeddingsReply = z.object({
  data: z.array(z.object({ index: z.int(), embedding: z.array(z.number()) })),
});
const chatReply = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })).min(1),
});
const description = z.object({ text: z.string(), category: z.enum(CATEGORIES) });

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

const instructions = (language) =>
  'A shopper wants what this photo shows. Answer in JSON. In "text", name it in two to six ' +
  `${languageNames.of(language)} words, as they would type into a search box. In "category", ` +
  'give one of: stuffs (goods), services, stay (places to stay), bulk (wholesale), ' +
  'move (transport), cash (loans), food, swap.';

async function post({ url, model, key }, path, body, signal) {
  const response = await fetch(url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(key && { Authorization: `Bearer ${key}` }) },
    body: JSON.stringify({ model, ...body }),
    // Buyers' words and photos go only to the address that was set.
    redirect: 'error',
    signal,
  });
  if (response.ok) return response.json();
  const failure = await response.json().catch(() => null);
  const reason = failure?.error?.message ?? failure?.message ?? response.statusText;
  throw new Error(`The model server answered ${response.status}: ${reason}`);
}

export const createEmbedder =
  (server) =>
  async (texts, { signal }) => {
    const reply = await post(server, '/embeddings', { input: texts }, signal);
    const { data } = embeddingsReply.parse(reply);
    return data.sort((one, other) => one.index - other.index).map(({ embedding }) => embedding);
  };

export const createDescriber =
  (server) =>
  async ({ bytes, contentType, language }, { signal }) => {
    const url = `data:${contentType};base64,${bytes.toString('base64')}`;
    const content = [
      { type: 'text', text: instructions(language) },
      { type: 'image_url', image_url: { url } },
    ];
    const body = {
      messages: [{ role: 'user', content }],
      max_tokens: 200,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'description', schema: z.toJSONSchema(description) },
      },
    };
    const { choices } = chatReply.parse(await post(server, '/chat/completions', body, signal));
    return description.parse(JSON.parse(choices[0].message.content));
  };
