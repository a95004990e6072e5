import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

import { font } from '@/utils/tokens';

export function loadAdultFonts(): Promise<void> {
  return loadAsync({
    ...Feather.font,
    [font.adult]: require('@/assets/fonts/Urbanist_500Medium.ttf'),
    [font.adultBold]: require('@/assets/fonts/Urbanist_700Bold.ttf'),
  });
}

export function loadChildFonts(): Promise<void> {
  return loadAsync({
    [font.child]: require('@expo-google-fonts/andika/Andika_400Regular.ttf'),
    [font.cursive]: require('@expo-google-fonts/playwrite-br/400Regular/PlaywriteBR_400Regular.ttf'),
  });
}
