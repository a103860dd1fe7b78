import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { whenIdle } from './whenIdle';

/** On the web, a required font file is its address. */
function load(family: string, address: number, display: FontDisplay): Promise<unknown> {
  const face = new FontFace(family, `url("${address}")`, { display });
  document.fonts.add(face);
  return face.load().catch(() => undefined);
}

async function loadTextFaces(): Promise<void> {
  const faces = Object.entries({
    regular: Inter_400Regular,
    medium: Inter_500Medium,
    mono: JetBrainsMono_500Medium,
    serif: InstrumentSerif_400Regular_Italic,
  });
  await Promise.all(faces.map(([name, address]) => load(`text-${name}`, address, 'swap')));
  // All at once, since each change of font lays the whole screen out again.
  for (const [name] of faces) document.documentElement.style.setProperty(`--${name}`, `text-${name}`);
}

/** Icons come first: without their font, the browser searches the system's for each glyph. Text can show meanwhile. */
export function loadTypefaces(): void {
  void load('Ionicons', Ionicons, 'block');
  const watcher = new MutationObserver(() => {
    if (!document.getElementById('root')?.textContent) return;
    watcher.disconnect();
    whenIdle(() => void loadTextFaces());
  });
  watcher.observe(document.body, { childList: true, subtree: true });
}
