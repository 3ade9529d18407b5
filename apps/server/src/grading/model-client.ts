import { ApiError, type ApiErrorCode } from '@coach/core/api';
import OpenAI from 'openai';
import { z } from 'zod';
import type { ModelConfig } from '../config';
import { LoggableError } from '../http/logging';
import { fetchBuffered } from './fetch-buffered';
import type { Prompt } from './prompts/prompt';

export interface ModelClient {
  runPrompt<Output>(prompt: Prompt<Output>, signal: AbortSignal): Promise<Output>;
}

/** llama.cpp and Ollama answer 503, not 429, when their queue is full. */
const BUSY_STATUSES: unknown[] = [429, 503];
const CONTENT_FILTER_CODES: unknown[] = ['content_filter', 'content_policy_violation'];

/** The openai client does not validate replies, and compatible endpoints vary. */
const completionSchema = z.object({
  choices: z.tuple([
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ]),
});

function buildRequest(
  config: ModelConfig,
  prompt: Prompt<unknown>,
): OpenAI.ChatCompletionCreateParamsNonStreaming {
  const { name, systemMessage, userMessage, jpeg, outputJsonSchema } = prompt;
  const userContent: OpenAI.ChatCompletionUserMessageParam['content'] = jpeg
    ? [
        { type: 'text', text: userMessage },
        {
          type: 'image_url',
          image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` },
        },
      ]
    : userMessage;
  return {
    model: config.MODEL_NAME,
    messages: [
      { role: 'system', content: systemMessage },
      { role: 'user', content: userContent },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name, strict: true, schema: outputJsonSchema },
    },
    temperature: config.MODEL_TEMPERATURE,
    [config.MODEL_MAX_TOKENS_PARAMETER]: config.MODEL_MAX_TOKENS,
  };
}

/** The openai client throws neither on a refusal nor on a truncated reply. */
function parseCompletion<Output>(completion: unknown, outputSchema: z.ZodType<Output>): Output {
  const [{ message, finish_reason: finishReason }] = completionSchema.parse(completion).choices;
  if (message.refusal || finishReason === 'content_filter') throw new ApiError('model_refused');
  if (finishReason === 'length') {
    const cause = new LoggableError('finish_reason is "length"; raise MODEL_MAX_TOKENS');
    throw new ApiError('model_invalid_output', { cause });
  }
  return outputSchema.parse(JSON.parse(message.content ?? ''));
}

function classifyError(error: unknown, signal: AbortSignal): ApiErrorCode {
  if (signal.aborted) return 'model_timeout';
  if (error instanceof SyntaxError || error instanceof z.ZodError) return 'model_invalid_output';
  if (error instanceof OpenAI.APIError) {
    if (BUSY_STATUSES.includes(error.status)) return 'model_busy';
    if (CONTENT_FILTER_CODES.includes(error.code)) return 'model_refused';
  }
  return 'model_unavailable';
}

export function createModelClient(config: ModelConfig): ModelClient {
  const client = new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    // The client insists on a key, and a self-hosted endpoint that has none ignores it.
    apiKey: config.MODEL_API_KEY ?? 'none',
    // The one retry is the app's.
    maxRetries: 0,
    // Its debug log holds prompts.
    logLevel: 'off',
    fetch: fetchBuffered,
  });

  return {
    async runPrompt(prompt, signal) {
      try {
        const completion = await client.chat.completions.create(buildRequest(config, prompt), {
          signal,
        });
        return parseCompletion(completion, prompt.outputSchema);
      } catch (error) {
        if (error instanceof ApiError) throw error;
        throw new ApiError(classifyError(error, signal), { cause: error });
      }
    },
  };
}
