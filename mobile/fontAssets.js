import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { fonts } from './theme';

/** Font files by family name, for expo-font. The native build links the icon font itself. */
const fontAssets = {
  [fonts.regular]: Manrope_400Regular,
  [fonts.medium]: Manrope_500Medium,
  [fonts.semiBold]: Manrope_600SemiBold,
  [fonts.bold]: Manrope_700Bold,
};

export default fontAssets;
