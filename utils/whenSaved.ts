/**
 * Goes on once a change is stored. A change shows its own failure, and the screen then stays as it is.
 * Unlike a mutation's `onSuccess`, this still runs if the change itself unmounts the caller.
 */
export function whenSaved<Saved>(change: Promise<Saved>, goOn: (saved: Saved) => void): Promise<void> {
  return change.then(goOn, () => undefined);
}
