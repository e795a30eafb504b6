import { z } from 'zod';
import { createDescriber, createEmbedder } from './src/ai/modelServer.js';

const address = z.url({ protocol: /^https?$/ });

// Each job has its own server, since some can't serve embeddings and chat at once.
function readServer(env, prefix) {
  const [url, model, key] = ['URL', 'MODEL', 'KEY'].map((end) => env[`${prefix}_${end}`]?.trim());
  if (!url && !model) return undefined;
  if (!address.safeParse(url).success) {
    throw new Error(`${prefix}_URL must look like http://host:11434/v1`);
  }
  if (!model) throw new Error(`${prefix}_URL needs ${prefix}_MODEL`);
  return { url: url.replace(/\/+$/, ''), model, key };
}

/** The plug-in for AI_PROVIDER: a client for model servers that speak OpenAI's HTTP protocol. */
export default function createAi(env) {
  const [embedding, vision] = [readServer(env, 'AI_EMBEDDING'), readServer(env, 'AI_VISION')];
  if (!embedding && !vision) throw new Error('set AI_EMBEDDING_URL or AI_VISION_URL');
  return {
    embeddingModel: embedding?.model,
    embed: embedding && createEmbedder(embedding),
    describePhoto: vision && createDescriber(vision),
  };
}
