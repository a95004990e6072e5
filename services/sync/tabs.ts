// A phone runs one copy of the app. The web twin deals with a browser's tabs.

export function inOneTabAtATime<Result>(_name: string, task: () => Promise<Result>): Promise<Result> {
  return task();
}

export function watchOtherTabs(_keyPrefix: string, _onWrite: () => void): { remove(): void } {
  return { remove() {} };
}
