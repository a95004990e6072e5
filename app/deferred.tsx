import type { ComponentType } from 'react';
import { create } from 'zustand';

import { Page } from '@/components/common/Page';
import { LoadFailed, Waiting } from '@/components/common/States';

type Screens = typeof import('./deferredScreens');

const useChunk = create<{ screens?: Screens; hasFailed?: boolean }>(() => ({}));

export function loadDeferredScreens(): void {
  useChunk.setState({ hasFailed: false });
  import('./deferredScreens').then(
    (screens) => useChunk.setState({ screens }),
    () => useChunk.setState({ hasFailed: true }),
  );
}

/** Unlike React.lazy, this never suspends once the chunk is in, so opening a screen does not flash. */
export function deferred(name: keyof Screens): ComponentType {
  return function DeferredScreen(props) {
    const { screens, hasFailed } = useChunk();
    if (!screens)
      return <Page>{hasFailed ? <LoadFailed onRetry={loadDeferredScreens} /> : <Waiting />}</Page>;
    const Screen = screens[name] as ComponentType;
    return <Screen {...props} />;
  };
}
