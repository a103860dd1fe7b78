import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { DialogHost } from '@/components/core/DialogHost';
import { CrewProviders } from '@/providers/CrewProviders';
import { PhotoField } from './PhotoField';

const Providers = ({ children }) => (
  <CrewProviders>
    <DialogHost carried={[]}>{children}</DialogHost>
  </CrewProviders>
);

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: false,
    assets: [{ uri: 'file:///library.heic' }],
  })),
  getPendingResultAsync: jest.fn(async () => null),
}));

const mockBitmaps = { held: 0 };

// Each "file" holds just its size, so the test can see what the editor was asked to make.
jest.mock('expo-image-manipulator', () => {
  function manipulate() {
    let size = { width: 3024, height: 4032 };
    const release = () => void (mockBitmaps.held -= 1);
    const editor = {
      release,
      crop: () => editor,
      resize: (to: typeof size) => void (size = to),
      async renderAsync() {
        mockBitmaps.held += 1;
        return { release, saveAsync: async () => ({ ...size, uri: `${size.width}x${size.height}` }) };
      },
    };
    mockBitmaps.held += 1;
    return editor;
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});
jest.mock('@/lib/files/localFile', () => ({
  readLocalFile: async (uri: string) => new TextEncoder().encode(uri),
  forgetLocalFile: jest.fn(),
}));

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('Check 10: with the camera denied, the library and the settings are offered, and the library works', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const onChange = jest.fn();
  render(<PhotoField label="Photo" onChange={onChange} whileAway={(work) => work()} />, {
    wrapper: Providers,
  });

  await press('Camera');
  await screen.findByText('The camera is not allowed');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Library');
  await press('Use photo');
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  const [{ bytes, mime }] = onChange.mock.calls[0];
  expect([String.fromCharCode(...bytes), mime]).toEqual(['1200x1600', 'image/jpeg']);
  expect(mockBitmaps.held).toBe(0);
});

test('a photo taken while Android ended the app comes back in the crop preview', async () => {
  const assets = [{ uri: 'file:///camera.jpg', width: 1, height: 1 }];
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets });
  render(<PhotoField label="Photo" onChange={jest.fn()} whileAway={(work) => work()} />, {
    wrapper: Providers,
  });
  expect(await screen.findByRole('button', { name: 'Use photo' })).toBeTruthy();
});
