import { MAX_SHEET_BYTES } from '@crew-travel/contract/imports/sheetLimits';
import { MAX_PDF_BYTES } from '@crew-travel/contract/common/uploadLimits';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import Pdf from 'react-native-pdf';
import { PdfView } from '@/components/files/PdfView';
import { runtime } from '../runtime';
import { pickSheet } from '@/lib/imports/pickSheet';
import { saveFile } from '@/lib/imports/saveFile';
import { pdfFromFiles } from './pickFile';

// The file system is Expo's own in-memory one.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytesOf = (text: string) => new TextEncoder().encode(text);
const namesIn = (folder: Directory): string[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? namesIn(entry) : [entry.name]));
const inCache = () => namesIn(Paths.cache);

function cached(folder: string, name: string, bytes: Uint8Array): File {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

/** The picker hands over a copy in the app's cache. */
function choose(name: string, bytes: Uint8Array, mimeType?: string): void {
  const { uri } = cached('DocumentPicker', 'copy', bytes);
  const assets = [{ uri, name, mimeType, size: bytes.length, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}

beforeEach(() => runtime.session.signOut());

test('a picked PDF or sheet is read under its own name, and its copy is deleted', async () => {
  choose('Visa é.pdf', bytesOf('%PDF-1.7'));
  const pdf = await pdfFromFiles();
  expect([pdf?.name, pdf?.mime, new TextDecoder().decode(pdf?.bytes)]).toEqual([
    'Visa é.pdf',
    'application/pdf',
    '%PDF-1.7',
  ]);
  choose('rooms.csv', bytesOf('0712'), 'text/csv');
  const sheet = await pickSheet();
  expect([sheet?.name, new TextDecoder().decode(sheet?.bytes)]).toEqual(['rooms.csv', '0712']);
  expect(inCache()).toEqual([]);
});

test.each([
  ['a photo named as a PDF', pdfFromFiles, bytesOf('JFIF'), /not a PDF/],
  ['a PDF over the limit', pdfFromFiles, new Uint8Array(MAX_PDF_BYTES + 1), /10 MB/],
  ['a sheet over the limit', pickSheet, new Uint8Array(MAX_SHEET_BYTES + 1), /MB/],
])('%s is refused with the reason, and leaves no copy', async (_, pick, bytes, reason) => {
  choose('chosen', bytes);
  await expect(pick()).rejects.toThrow(reason);
  expect(inCache()).toEqual([]);
});

test('closing the picker gives nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect([await pdfFromFiles(), await pickSheet()]).toEqual([undefined, null]);
});

test('the share sheet gets a real file, which stays until the next is shared', async () => {
  await saveFile({ bytes: bytesOf('first'), name: 'Plan.csv', mime: 'text/csv' });
  await saveFile({ bytes: bytesOf('second'), name: 'Rooms.csv', mime: 'text/csv' });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect([await new File(uri).text(), options?.mimeType]).toEqual(['second', 'text/csv']);
  expect(inCache()).toEqual(['Rooms.csv']);
});

test('the PDF viewer gets a local copy only for as long as it is open, and says if it fails', async () => {
  render(<PdfView bytes={bytesOf('%PDF-pass')} label="Pass" />);
  await waitFor(() => expect(Pdf).toHaveBeenCalled());
  const { source, trustAllCerts, onError } = screen.UNSAFE_getByType(Pdf).props;
  expect([await new File(source.uri).text(), trustAllCerts]).toEqual(['%PDF-pass', false]);
  act(() => onError(new Error('Password required')));
  expect(screen.getByText('This PDF could not be shown')).toBeTruthy();
  screen.unmount();
  await waitFor(() => expect(inCache()).toEqual([]));
});

test('a sign-out removes every plain copy that an ended app left behind', async () => {
  for (const folder of ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'open-pdf'])
    cached(folder, 'passport', bytesOf('private'));
  await saveFile({ bytes: bytesOf('names'), name: 'Rooms.csv', mime: 'text/csv' });
  await runtime.session.signOut();
  expect(inCache()).toEqual([]);
});
