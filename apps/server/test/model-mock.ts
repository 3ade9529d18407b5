import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ANSWER_KEY, FOCUS_POINTS, LABEL_FIELDS } from './samples';

const VALID_OUTPUTS = {
  answer_key: ANSWER_KEY,
  focus_points: { focusPoints: FOCUS_POINTS },
  label: LABEL_FIELDS,
  written_answer: {
    verdicts: [true, false, true].map((isMade, index) => ({
      number: index + 1,
      reason: '',
      isMade,
    })),
  },
};

type TaskName = keyof typeof VALID_OUTPUTS;
export type Responder = (response: ServerResponse) => void;

interface CompletionRequest {
  messages: [{ content: string }, { content: string | { image_url?: { url: string } }[] }];
  response_format: {
    json_schema: { name: TaskName; schema: { properties: object; required: string[] } };
  };
}

export function respondWithStatus(
  status: number,
  body: unknown = { error: { message: 'Failed' } },
): Responder {
  return (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function respondWithMessage(message: object, finishReason = 'stop'): Responder {
  return respondWithStatus(200, { choices: [{ message, finish_reason: finishReason }] });
}

export function respondWithOutput(output: object, finishReason?: string): Responder {
  return respondWithMessage({ content: JSON.stringify(output) }, finishReason);
}

/** An OpenAI-compatible endpoint on loopback. It gives valid output unless a test says otherwise. */
export async function startModelMock(latencyMs = 0) {
  const requests: CompletionRequest[] = [];
  const nextResponders = new Map<TaskName, Responder>();
  const getTaskName = (request: CompletionRequest) => request.response_format.json_schema.name;

  function handleRequest(request: CompletionRequest, response: ServerResponse) {
    requests.push(request);
    const taskName = getTaskName(request);
    const responder = nextResponders.get(taskName) ?? respondWithOutput(VALID_OUTPUTS[taskName]);
    nextResponders.delete(taskName);
    setTimeout(responder, latencyMs, response);
  }

  const server = createServer((request, response) => {
    // Plain events, because a benchmark counts the mock's own CPU time against the server.
    let body = '';
    request
      .setEncoding('utf8')
      .on('data', (chunk: string) => (body += chunk))
      .on('end', () => handleRequest(JSON.parse(body) as CompletionRequest, response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    settings: {
      MODEL_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      MODEL_NAME: 'mock-model',
    },
    listRequests: (taskName?: TaskName) =>
      requests.filter((request) => !taskName || getTaskName(request) === taskName),
    respondOnce(taskName: TaskName, responder: Responder) {
      nextResponders.set(taskName, responder);
    },
    /** Resolves when the task's next request arrives, with a function that answers it. */
    holdNextRequest: (taskName: TaskName) =>
      new Promise<() => void>((resolve) => {
        const responder = respondWithOutput(VALID_OUTPUTS[taskName]);
        nextResponders.set(taskName, (response) => resolve(() => responder(response)));
      }),
    reset() {
      requests.length = 0;
      nextResponders.clear();
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
