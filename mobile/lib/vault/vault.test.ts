import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { Scope } from '@/store/scope';
import { createDevice } from './device';
import { createVaults } from './vault';

const ilka: Scope = { server: 'https://travel.example', accountId: 'ilka', actingAs: null, readOnly: false };
const restart = (isOpen = () => true) => createVaults(createDevice(), isOpen);
const folder = () => new Directory(Paths.document, 'vault');
const files = () => (folder().exists ? folder().list() : []).filter((entry) => entry instanceof File);

async function everythingOnDisk() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const inline = entries.map(([, value]) => `${value} ${Buffer.from(value ?? '', 'base64').toString()}`);
  return [...inline, ...files().map((file) => Buffer.from(file.bytesSync()).toString())].join('\n');
}

beforeEach(() => restart().wipe());

test('small and large entries survive a restart, and neither is readable on disk', async () => {
  const large = 'Hotel Søren 鈴鹿 '.repeat(20_000);
  const vault = restart().of(ilka);
  await vault.write('small', { room: 'Room 0712' });
  await vault.write('large', large);

  expect(await everythingOnDisk()).not.toMatch(/Room 0712|Hotel/);
  expect(files()).toHaveLength(1);
  const reopened = restart().of(ilka);
  expect(await reopened.read('small')).toEqual({ room: 'Room 0712' });
  expect(await reopened.read('large')).toBe(large);
});

test('the last of several writes wins, and replaced files are deleted', async () => {
  const vault = restart().of(ilka);
  await Promise.all([vault.write('plan', 'a'.repeat(50_000)), vault.write('plan', 'b')]);
  expect(await vault.read('plan')).toBe('b');
  expect(files()).toHaveLength(0);
});

test('people, servers and View as share nothing', async () => {
  const vaults = restart();
  await vaults.of(ilka).write('plan', 'hers');
  const viewAs = { ...ilka, actingAs: 'imre', readOnly: true };
  await vaults.of(viewAs).write('plan', 'his');
  for (const other of [viewAs, { ...ilka, actingAs: 'imre' }, { ...ilka, server: 'https://other.example' }]) {
    expect(await vaults.of(other).keys()).toEqual([]);
  }
});

test('a wipe leaves nothing, and a late write brings nothing back', async () => {
  let isOpen = true;
  const vaults = restart(() => isOpen);
  await vaults.of(ilka).writeBytes('pass', new Uint8Array(100_000));
  const pickedPhoto = new File(Paths.cache, 'passport.jpg');
  pickedPhoto.write('plain');
  isOpen = false;
  await vaults.wipe();
  await vaults.of(ilka).write('room', '0712');

  expect(await createDevice().keys()).toEqual([]);
  expect(files()).toEqual([]);
  expect(pickedPhoto.exists).toBe(false);
  expect(await SecureStore.getItemAsync('vaultKey')).toBeNull();
});

test('a token that outlived an uninstall is not used', async () => {
  await createDevice().setToken('from the last install');
  await AsyncStorage.clear();
  expect(await createDevice().getToken()).toBeNull();
});

test('a read that fails while the phone is locked destroys nothing', async () => {
  await restart().of(ilka).write('plan', 'kept');
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('locked'));
  const vault = restart().of(ilka);
  await expect(vault.read('plan')).rejects.toThrow('locked');
  expect(await vault.read('plan')).toBe('kept');
});

test('a damaged entry reads as missing', async () => {
  const vault = restart().of(ilka);
  await vault.write('plan', 'x'.repeat(50_000));
  files()[0]?.write(new Uint8Array(64));
  expect(await vault.read('plan')).toBeUndefined();
});
