import { printAsync } from 'expo-print';
import { printPage } from './printPage';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const print = () => printPage(async () => '<html><head></head></html>', 'https://travel.example');

test('a phone prints the page with its server’s fonts, and closing the dialog is no failure', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printing did not complete'));
  await print();
  expect(jest.mocked(printAsync).mock.calls[0]?.[0].html).toContain(
    '<head><base href="https://travel.example/">',
  );
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No print service'));
  await expect(print()).rejects.toThrow('No print service');
});
