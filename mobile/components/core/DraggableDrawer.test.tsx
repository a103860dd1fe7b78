import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { useBottomSheet } from '@gorhom/bottom-sheet';
import { DraggableDrawer } from './DraggableDrawer';
import { GRIP_HEIGHT } from './DrawerGrip';

// Every other test has a stand-in for the library. Here its source runs, which is what Metro bundles.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.useFakeTimers();

const CONTENT = 300;

const Probe = () => <Text>Lobby call</Text>;
const Content = () => <Probe sheet={useBottomSheet()} />;
const top = () => screen.UNSAFE_getByType(Probe).props.sheet.animatedPosition.get();

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const drawer = (onClose) => (
  <DraggableDrawer title="Item" onClose={onClose}>
    <Content />
  </DraggableDrawer>
);

/** Jest lays nothing out. The views that ask are our root, the library's frame, the content and the grip. */
async function layOut(room) {
  const views = screen.root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  expect(views).toHaveLength(4);
  [room, room, CONTENT, GRIP_HEIGHT].forEach((height, index) =>
    fireEvent(views[index], 'layout', { nativeEvent: { layout: { width: 390, height } } }),
  );
  await settle();
}

async function dragDown(translationY) {
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  fireGestureHandler(gesture, [
    { state: State.BEGAN, translationY: 0 },
    { state: State.ACTIVE, translationY: 0 },
    { state: State.ACTIVE, translationY },
    { state: State.END, translationY, velocityY: 0 },
  ]);
  await settle();
}

test('it rises to the height of its content, and stays in the room that a keyboard leaves', async () => {
  const onClose = jest.fn();
  render(drawer(onClose));
  for (const room of [800, 400, 800]) {
    await layOut(room);
    expect(top()).toBe(room - CONTENT - GRIP_HEIGHT);
  }
  expect(onClose).not.toHaveBeenCalled();
});

test('a long drag asks its owner to close it, and it comes back each time that the owner does not', async () => {
  const [outdated, onClose] = [jest.fn(), jest.fn()];
  render(drawer(outdated));
  await layOut(800);
  const open = top();
  screen.rerender(drawer(onClose));
  for (const [distance, asked] of [
    [30, 0],
    [250, 1],
    [250, 2],
    [400, 3],
  ]) {
    await dragDown(distance);
    expect([distance, onClose.mock.calls.length, top()]).toEqual([distance, asked, open]);
  }
  expect(outdated).not.toHaveBeenCalled();
});
