import { randomUUID } from 'node:crypto';

import { createEngine, type Engine } from '@/services/sync/engine';

import { storageOn } from './disk';

/** The app's real store and sync engine, on a disk and a clock that a test controls. Nothing syncs by itself. */
export class Phone {
  engine: Engine;
  state;
  /** What the adult was told: 'refused', 'invalid' or 'blocked'. */
  messages = [];
  forgottenExports = [];
  keysRead = [];
  clockError = 0;
  isDiskFull = false;
  /** The app is killed in place of the write after these. */
  writesLeft = Infinity;

  constructor(
    readonly accountId: string,
    readonly disk = new Map<string, string>(),
  ) {}

  get isKilled() {
    return this.writesLeft < 0;
  }
  get reads() {
    return this.engine.reads;
  }
  get changes() {
    return this.engine.changes;
  }

  async connect(): Promise<any> {
    throw new Error('This phone has no network');
  }

  /** Opens the app, with nothing of an earlier run but its disk. */
  async start() {
    await this.engine?.close();
    this.writesLeft = Infinity;
    this.state = { problem: null };
    const storage = storageOn(this.disk, (_key, text) => {
      if (--this.writesLeft < 0) throw new Error('The app was killed');
      if (text && this.isDiskFull) throw new Error('database or disk is full');
    });
    this.engine = createEngine({
      account: { id: this.accountId, role: 'teacher', displayName: 'Marta' },
      device: {
        storage: {
          ...storage,
          getItem: (key) => {
            this.keysRead.push(key);
            return storage.getItem(key);
          },
        },
        now: () => Date.now() + this.clockError,
        newId: randomUUID,
        forgetExports: async (childId) => void this.forgottenExports.push(childId),
      },
      getClient: () => this.connect(),
      syncWithin() {},
      onRecordsChanged() {},
      onPulled() {},
      onState: (state) => Object.assign(this.state, state),
      onRejected: (verdict) => this.messages.push(verdict),
      onAccountBlocked: () => this.messages.push('blocked'),
    });
    await this.engine.load();
    return this;
  }

  addChild(fields = {}) {
    return this.changes.saveChild({
      nickname: 'Bia',
      schoolYear: 'y1',
      avatarKey: 'fox',
      classId: null,
      ...fields,
    });
  }

  async startDiagnostic(child, itemIds) {
    const { id } = await this.changes.startAssessment({
      childId: child.id,
      schoolYear: child.schoolYear,
      form: 'A',
      itemIds,
    });
    return { childId: child.id, assessmentId: id };
  }

  async answer(sitting, itemIds, isCorrect = (_itemId) => true) {
    for (const itemId of itemIds) {
      const response = { itemId, answer: { values: ['a'] }, correct: isCorrect(itemId), msTaken: 4000 };
      await this.changes.recordAnswer({ ...sitting, response });
    }
  }

  async finishDiagnostic(child, itemIds, isCorrect?) {
    const sitting = await this.startDiagnostic(child, itemIds);
    await this.answer(sitting, itemIds, isCorrect);
    await this.changes.completeAssessment(sitting);
    return sitting;
  }

  /** All that the screens can show, in a fixed order. */
  async everything() {
    const byId = (rows) => rows.toSorted((a, b) => (a.id < b.id ? -1 : 1));
    const roster = await this.reads.roster();
    const children = byId(roster.children);
    const records = await Promise.all(children.map(({ id }) => this.reads.child(id)));
    return { account: await this.reads.account(), classes: byId(roster.classes), children, records };
  }
}
