import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createContext, useContext, useState } from 'react';
import { BackHandler, Modal, Platform, Text, TextInput } from 'react-native';
import Pdf from 'react-native-pdf';
import { ActionButton, Drawer, TextField } from '@/components/core';
import { DialogHost } from '@/components/core/DialogHost';
import { CrewProviders } from '@/providers/CrewProviders';
import { press, SOON } from '@/testing/wholeApp';
import { FileSlot } from './FileSlot';
import { PdfView } from './PdfView';

const Claimant = createContext('nobody');
const Name = () => <Text>{useContext(Claimant)}</Text>;
const RECEIPT = new TextEncoder().encode('%PDF-receipt');

function Claim({ hasPdf = false }) {
  const [depth, setDepth] = useState(1);
  const [reason, setReason] = useState('');
  return (
    <Claimant value="Ilka">
      <Text>Claims</Text>
      <Drawer open={depth > 0} title="Claim" onClose={() => setDepth(0)}>
        {hasPdf && <PdfView bytes={RECEIPT} label="Receipt" />}
        <ActionButton label="Reject" onPress={() => setDepth(2)} />
        <Drawer open={depth > 1} title="Why?" onClose={() => setDepth(1)}>
          <Name />
          <TextField label="Reason" value={reason} onChangeText={(typed) => setReason(typed.slice(0, 4))} />
          <ActionButton label="Send" onPress={() => setDepth(0)} />
        </Drawer>
      </Drawer>
    </Claimant>
  );
}

async function openBoth(claim = <Claim />) {
  render(
    <CrewProviders>
      <DialogHost carried={[Claimant]}>{claim}</DialogHost>
    </CrewProviders>,
  );
  await press('Reject');
  await screen.findByText('Ilka', {}, SOON);
}
const reachable = () => ['Claims', 'Claim', 'Why?'].filter((text) => screen.queryByText(text));

test('nested drawers use no native modal, hide what they cover, and close together', async () => {
  await openBoth();
  expect([reachable(), screen.UNSAFE_queryAllByType(Modal)]).toEqual([['Why?'], []]);
  await press('Send');
  expect(reachable()).toEqual(['Claims']);
  expect(screen.queryByText('Claim', { includeHiddenElements: true })).toBeNull();
});

test('Back closes only the topmost drawer', async () => {
  const handlers = new Set();
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  await openBoth();
  const seen = [];
  while (handlers.size > 0) {
    act(() => void [...handlers].at(-1)());
    seen.push(reachable());
  }
  expect(seen).toEqual([['Claim'], ['Claims']]);
  listening.mockRestore();
});

test('a field in a drawer is never drawn with its old text after a keystroke, unless its owner refuses that', async () => {
  await openBoth();
  const drawn = [];
  const draw = TextInput.prototype.render;
  const drawing = jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    drawn.push(this.props.value);
    return draw.call(this);
  });
  // The real field draws again on each keystroke, and puts back whatever value it then has.
  const typeInto = (text) =>
    act(() => {
      screen.UNSAFE_getByType(TextInput).instance.forceUpdate();
      fireEvent.changeText(screen.getByLabelText('Reason'), text);
    });
  typeInto('Late');
  expect(new Set(drawn)).toEqual(new Set(['Late']));
  typeInto('Later');
  await waitFor(() => expect(screen.getByLabelText('Reason')).toHaveProp('value', 'Late'), SOON);
  drawing.mockRestore();
});

test('on Android a PDF that gives way to another is hidden, not unmounted', async () => {
  const passes = (chosen) =>
    ['Old', 'New'].map((label) => (
      <FileSlot key={label} isShown={label === chosen}>
        <PdfView bytes={RECEIPT} label={label} />
      </FileSlot>
    ));
  render(<>{passes('New')}</>);
  await screen.findByLabelText('New', {}, SOON);
  expect(screen.UNSAFE_queryAllByType(Pdf)).toHaveLength(1);
  screen.rerender(<>{passes('Old')}</>);
  await screen.findByLabelText('Old', {}, SOON);
  expect(screen.queryByLabelText('New')).toBeNull();
  expect(screen.UNSAFE_queryAllByType(Pdf)).toHaveLength(Platform.OS === 'android' ? 2 : 1);
});

test('on Android a drawer with a PDF is hidden at once, and its viewer is left time to finish drawing', async () => {
  await openBoth(<Claim hasPdf />);
  await waitFor(() => screen.UNSAFE_getByType(Pdf), SOON);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect([reachable(), screen.UNSAFE_queryAllByType(Pdf).length]).toEqual([
    ['Claims'],
    Platform.OS === 'android' ? 1 : 0,
  ]);
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Pdf).length).toBe(0), SOON);
});
