import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { LoggableError } from '../http/logging';

const MAX_REPLY_LENGTH = 2_000_000;
/** Closes an idle connection before vLLM and llama.cpp do, at 5 s, so that none is reset on reuse. */
const AGENT_OPTIONS = { keepAlive: true, timeout: 4000 };
const HTTP_TRANSPORT = { request: http.request, agent: new http.Agent(AGENT_OPTIONS) };
const HTTPS_TRANSPORT = { request: https.request, agent: new https.Agent(AGENT_OPTIONS) };

/** Holds its body as a string, which only `text` and `json` read. */
class BufferedResponse extends Response {
  readonly #body: string;

  constructor(message: IncomingMessage, body: string) {
    const headers = { 'content-type': message.headers['content-type'] ?? '' };
    super(null, { status: message.statusCode, headers });
    this.#body = body;
  }

  override text = () => Promise.resolve(this.#body);
  override json = async (): Promise<unknown> => JSON.parse(await this.text()) as unknown;
}

async function readBody(message: IncomingMessage): Promise<string> {
  let body = '';
  for await (const chunk of message.setEncoding('utf8')) {
    body += chunk as string;
    if (body.length > MAX_REPLY_LENGTH) {
      throw new LoggableError(`the reply exceeds ${MAX_REPLY_LENGTH} characters`);
    }
  }
  return body;
}

/**
 * A `fetch` for the openai client's JSON requests, which neither streams nor follows redirects.
 * The web streams of Node's own `fetch` are the largest CPU cost of a grading request.
 */
export const fetchBuffered: typeof fetch = async (input, init = {}) => {
  const url = new URL(input instanceof Request ? input.url : input);
  const { request, agent } = url.protocol === 'https:' ? HTTPS_TRANSPORT : HTTP_TRANSPORT;
  const message = await new Promise<IncomingMessage>((resolve, reject) => {
    const options = {
      agent,
      method: init.method,
      headers: Object.fromEntries(new Headers(init.headers)),
      signal: init.signal ?? undefined,
    };
    request(url, options, resolve).on('error', reject).end(init.body);
  });
  return new BufferedResponse(message, await readBody(message));
};
