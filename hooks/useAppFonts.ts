import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { ShantellSans_700Bold } from '@expo-google-fonts/shantell-sans/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';

/** Returns whether loading has finished. A failure counts too: it must not hide a ringing alarm. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Ionicons,
    Nunito_600SemiBold,
    Nunito_800ExtraBold,
    ShantellSans_700Bold,
  });
  return isLoaded || error !== null;
}
