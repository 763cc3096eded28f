import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { loadAsync } from 'expo-font';
import { fontFamily } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({ [fontFamily.regular]: Onest_400Regular, [fontFamily.strong]: Onest_600SemiBold });
}
