type Reason = 'diskFull' | 'newerData' | 'unreadable' | 'closed' | 'gone' | 'expired' | 'unanswered';

export class RecordsError extends Error {
  override name = 'RecordsError';

  constructor(
    readonly reason: Reason,
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}
