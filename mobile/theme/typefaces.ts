import { Platform } from 'react-native';

/** The phone builds embed the fonts: iOS knows them by PostScript name, Android by file name. */
export const typefaces =
  Platform.OS === 'ios'
    ? {
        regular: 'Inter-Regular',
        medium: 'Inter-Medium',
        mono: 'JetBrainsMono-Medium',
        serif: 'InstrumentSerif-Italic',
        icons: 'Ionicons',
      }
    : {
        regular: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        mono: 'JetBrainsMono_500Medium',
        serif: 'InstrumentSerif_400Regular_Italic',
        icons: 'Ionicons',
      };
