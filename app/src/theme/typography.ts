import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { Platform } from 'react-native';

export const fontFiles = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
  Ionicons,
};

const face = (name: keyof typeof fontFiles, fontSize: number, lineHeight: number) => ({
  // A browser would otherwise fall back to a serif for the scripts that Lexend lacks.
  fontFamily: Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name,
  fontSize,
  lineHeight,
});

export const typeScale = {
  figure: face('Lexend_700Bold', 32, 40),
  title: face('Lexend_700Bold', 28, 34),
  heading: face('Lexend_600SemiBold', 18, 24),
  button: face('Lexend_600SemiBold', 16, 22),
  rowTitle: face('Lexend_500Medium', 16, 22),
  body: face('Lexend_400Regular', 16, 24),
  label: face('Lexend_500Medium', 14, 20),
  secondary: face('Lexend_400Regular', 14, 20),
  badge: face('Lexend_500Medium', 12, 16),
  meta: face('Lexend_400Regular', 12, 16),
  tab: face('Lexend_500Medium', 11, 14),
};

export type TypeVariant = keyof typeof typeScale;
