import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/** On the web, a required font file is its address. */
function addFace(family: string, address: number, display: FontDisplay): void {
  document.fonts.add(new FontFace(family, `url("${address}")`, { display }));
}

// Until its font comes, an icon is left blank, whereas text shows in the system's. Text fonts could not arrive
// in time for the first frame, and asking for them would only delay it.
addFace('Ionicons', Ionicons, 'block');
requestAnimationFrame(() =>
  setTimeout(() => {
    addFace('Inter_400Regular', Inter_400Regular, 'swap');
    addFace('Inter_500Medium', Inter_500Medium, 'swap');
    addFace('JetBrainsMono_500Medium', JetBrainsMono_500Medium, 'swap');
    addFace('InstrumentSerif_400Regular_Italic', InstrumentSerif_400Regular_Italic, 'swap');
  }),
);

// One stand-in for all, since each system font takes time to look up.
export const typefaces = {
  regular: 'Inter_400Regular, system-ui',
  medium: 'Inter_500Medium, system-ui',
  mono: 'JetBrainsMono_500Medium, system-ui',
  serif: 'InstrumentSerif_400Regular_Italic, system-ui',
  icons: 'Ionicons, system-ui',
};
