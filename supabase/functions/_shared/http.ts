import { corsHeaders } from '@supabase/supabase-js/cors';

/** A refusal that reaches the caller as `{ code, message }`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function reply(body: object, status: number): Response {
  return Response.json(body, { status, headers: corsHeaders });
}

/** Serves a function that takes a POST and answers with the JSON that `handle` returns. */
export function servePost(handle: (request: Request) => Promise<object>): void {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: corsHeaders });
    try {
      if (request.method !== 'POST') throw new HttpError(405, 'method_not_allowed', 'Use POST.');
      return reply(await handle(request), 200);
    } catch (error) {
      if (error instanceof HttpError)
        return reply({ code: error.code, message: error.message }, error.status);
      console.error(error);
      return reply({ code: 'internal_error', message: 'The request failed. Try again.' }, 500);
    }
  });
}
