import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createStaticNavigation,
  useIsFocused,
  useLinkTo,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DialogHost } from '@/components/core/DialogHost';
import { DialogLayer } from '@/components/core/DialogLayer';
import { SCREEN_CONTEXTS } from './screenContexts';

// A browser's drawer has every context of its screen, so only these tests show what a phone's would lack.

const phoneSource = ['app', 'components', 'hooks', 'lib', 'providers', 'store', 'theme']
  .map((folder) => join(__dirname, '..', folder))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => /(?<!\.test|\.web)\.tsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const namesIn = (text, pattern) => [...new Set(text.match(pattern))].sort();
const importsFrom = (library) =>
  namesIn(phoneSource, new RegExp(`import \\{[^}]*\\} from '${library}'`, 'g')).join();

const ABOVE_THE_HOST = ['PaletteContext'];
const OF_THE_HOST = ['HostContext', 'LayerClosedContext', 'LayerIdContext', 'MarkedFieldsContext'];
const COVERED_BY_A_DRAWER = ['AppNoticeContext', 'BottomTabBarHeightContext'];

test('every context that the app reads is carried into drawers', () => {
  const [, list] = readFileSync(join(__dirname, 'screenContexts.ts'), 'utf8').split('SCREEN_CONTEXTS');
  const settled = [...namesIn(list, /\w+/g), ...ABOVE_THE_HOST, ...OF_THE_HOST, ...COVERED_BY_A_DRAWER];
  const read = namesIn(phoneSource, /(?<=\buse(Context)?\()[A-Z]\w+/g);
  expect(read).toContain('WeekendIdContext');
  expect(read.filter((name) => !settled.includes(name))).toEqual([]);
});

test('nothing is presented natively, where it would cover the drawers', () => {
  expect(namesIn(importsFrom('react-native'), /\b(Modal|View)\b/g)).toEqual(['View']);
  expect(namesIn(phoneSource, /\bpresentation: '\w+'/g)).toEqual([]);
});

function Claim({ onKept }) {
  const [navigation, linkTo] = [useNavigation(), useLinkTo()];
  usePreventRemove(true, onKept);
  return (
    <Text onPress={() => navigation.goBack()} onLongPress={() => linkTo('/expenses/8')}>
      Claim {useRoute().params.id}, {useIsFocused() ? 'in view' : 'covered'}
    </Text>
  );
}

test("each of the navigator's hooks that screens use works in a drawer", async () => {
  const tried = ['useIsFocused', 'useLinkTo', 'useNavigation', 'usePreventRemove', 'useRoute'];
  expect([...tried, 'useNavigationBuilder']).toEqual(
    expect.arrayContaining(namesIn(importsFrom('@react-navigation/.*'), /\buse\w+/g)),
  );

  const onKept = jest.fn();
  const ClaimScreen = () => (
    <DialogLayer label="Claim" covered={false} onClose={jest.fn()}>
      <Claim onKept={onKept} />
    </DialogLayer>
  );
  const screens = { Home: () => null, Claim: { screen: ClaimScreen, linking: 'expenses/:id' } };
  const Navigation = createStaticNavigation(createNativeStackNavigator({ screens }));
  render(
    <DialogHost carried={SCREEN_CONTEXTS}>
      <Navigation
        linking={{ enabled: true, prefixes: [], getInitialURL: () => null }}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Claim', params: { id: '7' } }] }}
      />
    </DialogHost>,
  );
  fireEvent.press(await screen.findByText('Claim 7, in view', {}, { timeout: 120_000 }));
  expect(onKept).toHaveBeenCalledTimes(1);
  fireEvent(screen.getByText(/^Claim 7/), 'longPress');
  expect(screen.getByText('Claim 8, in view')).toBeOnTheScreen();
});
