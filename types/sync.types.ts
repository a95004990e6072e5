import type {
  Account,
  Assessment,
  Child,
  ChildRecord,
  ChildSummary,
  ClassGroup,
  ItemResponse,
  PlanItem,
} from './records.types';

export type AccountFields = Partial<Pick<Account, 'displayName' | 'pinHash'>>;

/** Something done on this device. It is stored as it is: see services/records/format.ts before changing it. */
export type Change =
  | { kind: 'account'; fields: AccountFields }
  | { kind: 'class'; group: ClassGroup }
  | { kind: 'classDeleted'; classId: string }
  | { kind: 'child'; childId: string; child: Child; yearChanged: boolean }
  | { kind: 'childDeleted'; childId: string }
  | { kind: 'assessment'; childId: string; assessment: Assessment }
  | { kind: 'answer'; childId: string; assessmentId: string; response: ItemResponse }
  | { kind: 'planItem'; childId: string; item: PlanItem; msTaken: number | null }
  | { kind: 'planRequest'; childId: string };

/** A change that the server's copy does not hold yet. `stamp` becomes its `updated_at`. */
export type QueuedChange = Change & { key: string; stamp: number };

/** What the device knows of the server, less the children's histories. */
export interface ServerIndex {
  account: Account | null;
  classes: ClassGroup[];
  children: ChildSummary[];
  /** Null until the first pull has ended. */
  cursor: string | null;
  /** A pull that stopped between two pages: where to go on, and the cursor that it will end on. */
  unfinishedPull: { after: string; cursor: string } | null;
  /** The server's time at the last pull, and how far ahead of the device's clock it was. */
  serverTime: number;
  clockOffset: number;
}

/** One answer of the database function `pull_changes`. */
export interface PullPage {
  blocked: false;
  cursor: string;
  moreAfter: string | null;
  serverTime: number;
  account: Account;
  classes: ClassGroup[];
  children: ChildRecord[];
  deletedIds: string[];
}

export type SyncProblem = 'offline' | 'failed' | 'diskFull' | 'newerData';

export interface SyncState {
  firstPullDone: boolean;
  isSyncing: boolean;
  /** Why the last sync did not end well. */
  problem: SyncProblem | null;
  /** How many changes a wipe would lose. */
  waiting: number;
  waitingByKind: { answers: number; activities: number; others: number };
  /** How many of the waiting changes the server found invalid. */
  setAside: number;
  childrenAwaitingPlan: string[];
}
