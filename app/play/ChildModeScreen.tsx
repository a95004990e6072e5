import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ChildModeRoot } from './ChildModeRoot';

/** Only child mode drags and traces, so gesture-handler stays out of start-up. */
export function ChildModeScreen() {
  return (
    <GestureHandlerRootView>
      <ChildModeRoot />
    </GestureHandlerRootView>
  );
}
