interface Reply {
  status: number;
  error: { code?: string; message: string } | null;
}

/** A request that is worth repeating later. Status 0 means that no answer came. */
export class RequestFailure extends Error {
  override name = 'RequestFailure';
  readonly status: number;

  constructor({ status, error }: Reply) {
    super(error?.message);
    this.status = status;
  }
}

export type Verdict = 'accepted' | 'refused' | 'invalid';

/** Postgres's classes for cardinality, data and constraint errors, and a body that PostgREST cannot read. */
const INVALID_ROW_CODE = /^(2[123]...|PGRST102)$/;

/** Throws unless the server has judged the rows themselves. */
export function verdictOf(reply: Reply & { data: unknown }): Verdict {
  const { status, error, data } = reply;
  // The lack of an error proves nothing: the SDK takes a gateway's empty 404 for a success.
  if (Array.isArray(data)) return 'accepted';
  if (status === 403 && error?.code === '42501') return 'refused';
  if (status === 413 || INVALID_ROW_CODE.test(error?.code ?? '')) return 'invalid';
  throw new RequestFailure(reply);
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof RequestFailure && error.status === 0;
}
