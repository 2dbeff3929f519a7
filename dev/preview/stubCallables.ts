/** The value that a callable returns, the reason of its refusal, or no reply at all. */
export type CallableReply =
  { result: unknown } | { reason: string } | 'stalled';

const REFUSAL_STATUS = 400;

async function createResponse(reply: CallableReply): Promise<Response> {
  if (reply === 'stalled') {
    return new Promise<never>(() => undefined);
  }
  if ('result' in reply) {
    return Response.json(reply);
  }
  const error = { status: 'FAILED_PRECONDITION', details: reply };
  return Response.json({ error }, { status: REFUSAL_STATUS });
}

/** Wraps the global `fetch`, so that the callables named in `replies` are answered without the server. */
export function stubCallables(replies: Record<string, CallableReply>): void {
  const sendRequest = window.fetch;

  window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    const reply = replies[String(input).split('/').at(-1) ?? ''];
    return reply ? createResponse(reply) : sendRequest(input, init);
  };
}
