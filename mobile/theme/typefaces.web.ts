import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/** The browser fetches a face when text first needs it. On the web, a required font file is its address. */
function face(family: string, address: number, display: FontDisplay = 'swap'): string {
  document.fonts.add(new FontFace(family, `url("${address}")`, { display }));
  // One stand-in for all, since looking up each system font delays the first frame.
  return `${family}, system-ui`;
}

export const typefaces = {
  regular: face('Inter_400Regular', Inter_400Regular),
  medium: face('Inter_500Medium', Inter_500Medium),
  mono: face('JetBrainsMono_500Medium', JetBrainsMono_500Medium),
  serif: face('InstrumentSerif_400Regular_Italic', InstrumentSerif_400Regular_Italic),
  icons: face('Ionicons', Ionicons, 'block'),
};
