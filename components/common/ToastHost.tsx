import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { space } from '@/utils/tokens';

import { Notice } from './Notice';
import { pageColumn } from './Page';

function drawToast({ type, text1, text2, isVisible }: ToastConfigParams<unknown>) {
  return (
    <View aria-live="polite" style={pageColumn}>
      {isVisible && !!text1 && (
        <Notice
          kind={type === 'error' ? 'error' : 'info'}
          icon={type === 'success' ? 'check-circle' : undefined}
          message={text2 ? `${text1}\n${text2}` : text1}
        />
      )}
    </View>
  );
}

const config = { error: drawToast, info: drawToast, success: drawToast };

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.s} />;
}
