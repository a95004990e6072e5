/** What the adults and children were promised, kept apart from the code under test. */
export class Ledger {
  /** By what was written: the id whose deletion ends it, and the values that it may end up with. */
  facts = new Map<string, { ownerId: string; isConfirmed: boolean; allowed: Set<unknown> }>();
  /** Deletions that were asked for, and whether the app lived to confirm them. */
  deletions = new Map<string, boolean>();
  /** Once a clock has been changed by hand, nobody can tell which of two edits came later. */
  clocksMoved = false;

  /** `replaces` is the value on screen when the edit was made, which must not come back. */
  async write(name, { ownerId, value, replaces = undefined }, save) {
    if (!this.facts.has(name)) this.facts.set(name, { ownerId, isConfirmed: false, allowed: new Set() });
    const fact = this.facts.get(name);
    fact.allowed.add(value);
    await save();
    fact.isConfirmed = true;
    if (replaces !== value && !this.clocksMoved) fact.allowed.delete(replaces);
  }

  async delete(id, save) {
    this.deletions.set(id, this.deletions.get(id) ?? false);
    await save();
    this.deletions.set(id, true);
  }

  /** Takes the server's facts. */
  brokenPromises(stored: Record<string, unknown>) {
    const lost = [...this.facts]
      .filter(
        ([name, fact]) =>
          fact.isConfirmed && !this.deletions.has(fact.ownerId) && !fact.allowed.has(stored[name]),
      )
      .map(([name, { allowed }]) => `${name} is ${stored[name]}, not ${[...allowed].join(' or ')}`);
    const text = JSON.stringify(stored);
    const back = this.deletedIds().filter((id) => text.includes(id));
    return [...lost, ...back.map((id) => `${id} came back`)];
  }

  deletedIds() {
    return [...this.deletions].flatMap(([id, isConfirmed]) => (isConfirmed ? [id] : []));
  }
}
