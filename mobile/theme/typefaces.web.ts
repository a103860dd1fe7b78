import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { FontDisplay, loadAsync } from 'expo-font';

const swapIn = (uri: number) => ({ uri, display: FontDisplay.SWAP });

// Nothing waits for this: text shows at once in the fallback, which also stays if a font fails.
loadAsync({
  Inter_400Regular: swapIn(Inter_400Regular),
  Inter_500Medium: swapIn(Inter_500Medium),
  JetBrainsMono_500Medium: swapIn(JetBrainsMono_500Medium),
  InstrumentSerif_400Regular_Italic: swapIn(InstrumentSerif_400Regular_Italic),
}).catch(() => undefined);

export const typefaces = {
  regular: 'Inter_400Regular, system-ui, sans-serif',
  medium: 'Inter_500Medium, system-ui, sans-serif',
  mono: 'JetBrainsMono_500Medium, ui-monospace, monospace',
  serif: 'InstrumentSerif_400Regular_Italic, Georgia, serif',
};
