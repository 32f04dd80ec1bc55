import Ionicons from '@expo/vector-icons/Ionicons';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';

export const fontFiles = {
  Lora_400Regular,
  Lora_400Regular_Italic,
  Lora_600SemiBold,
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  ...Ionicons.font,
};
