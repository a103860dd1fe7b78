import { fillRooms } from '@crew-travel/contract/rooms/fillRooms';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { headCount } from '@crew-travel/contract/plan/roomNights';
import { counted, countedPeople } from '@crew-travel/contract/text/counts';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, Checkbox, Notice, Drawer } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { usePlanWriter } from '@/hooks/api/usePlan';
import { usePairings } from '@/hooks/api/useRooms';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { FillOutcome } from './FillOutcome';

export function FillDrawer({ editor }: { editor: RoomingEditor }): ReactElement {
  const navigation = useNavigation();
  const { office, marks, board, waiting, rules } = editor;
  const { plan, departed } = office;
  const past = usePairings();
  const pairings = past.data;
  const { submit, busy } = usePlanWriter(plan.weekend.id);
  const [includeLocals, setIncludeLocals] = useState(false);
  // A hotel in another zone is a stop on the way.
  const [hotelIds, setHotelIds] = useState(() =>
    plan.hotels.filter(({ zone }) => !zone || zone === plan.weekend.timezone).map(({ id }) => id),
  );
  const close = (): void => editor.open(null);

  const filling = useMemo(
    () =>
      pairings &&
      fillRooms(plan, {
        marks,
        away: editor.away,
        includeLocals,
        pairedBefore: pairings.map(({ userIds }) => userIds),
        hotelIds: new Set(hotelIds),
        departed,
      }),
    [editor.away, plan, departed, marks, pairings, hotelIds, includeLocals],
  );
  const propose = (filled: Plan): Promise<boolean> =>
    submit({ summary: 'Filled the rooms', operations: operationsBetween(plan, filled), proposal: true });
  const locals = waiting.filter(({ local }) => local).length;
  const unmarked = headCount(
    waiting
      .filter(({ local }) => includeLocals || !local)
      .map(({ userId }) => rules.marksOf(userId))
      .filter(({ single, sharingGroup, usualRoommateId }) => !single && !sharingGroup && !usualRoommateId),
  );
  const openMarks = (): void => {
    close();
    navigation.navigate('OfficeSharing');
  };

  return (
    <Drawer
      open
      label="Goes into your draft"
      title="Fill the rooms"
      onClose={close}
      footer={
        <ActionButton
          label="Propose these rooms"
          disabled={!filling?.placed.length}
          busy={busy}
          onPress={async () => filling && (await propose(filling.plan)) && close()}
        />
      }
    >
      <AppText tone="quiet">
        Nights come from each person’s flights. Nobody who has a bed is moved, and nobody is told until you
        publish.
      </AppText>
      <View>
        {board.hotels.map(({ hotel: { id, name }, rooms }) => (
          <Checkbox
            key={id}
            label={name}
            detail={counted(rooms.length, 'room')}
            checked={hotelIds.includes(id)}
            onChange={(checked) =>
              setHotelIds(checked ? [...hotelIds, id] : hotelIds.filter((other) => other !== id))
            }
          />
        ))}
        {locals > 0 && (
          <Checkbox
            label={`Include ${countedPeople(locals)} with no flight`}
            detail="They get the weekend’s nights."
            checked={includeLocals}
            onChange={setIncludeLocals}
          />
        )}
      </View>
      {unmarked > 0 && (
        <Notice
          message={`${countedPeople(unmarked)} in no sharing group will share only with a past roommate.`}
          action={{ label: 'Who shares', onPress: openMarks }}
        />
      )}
      {filling ? <FillOutcome filling={filling} nameOf={office.nameOf} /> : <ReadState reads={[past]} />}
    </Drawer>
  );
}
