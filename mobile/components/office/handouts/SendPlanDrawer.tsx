import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  Cluster,
  Divider,
  Drawer,
  Notice,
  SectionHeading,
  ToolButton,
} from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { useHandout, usePrint } from '@/hooks/api/useHandouts';
import { travelPaths } from '@/lib/api/travelPaths';
import { copy } from '@/lib/itinerary/reachOut';
import type { OfficeView } from '@/lib/office/officeView';
import { PersonalLinkPanel } from './PersonalLinkPanel';

interface Props {
  office: OfficeView;
  userId: string;
  onClose: () => void;
}

/** The ways to give someone their plan without the app. */
export function SendPlanDrawer({ office, userId, onClose }: Props): ReactElement {
  const { weekend } = office.live;
  const handout = useHandout(weekend.id, userId);
  const print = usePrint();
  const { data } = handout;
  const phone = office.peopleById.get(userId)?.phone ?? '';
  return (
    <Drawer open label="Send the plan" title={office.nameOf(userId)} onClose={onClose}>
      {office.draft.length > 0 && <Notice message="They get what is published. Your draft is left out." />}
      <ReadState reads={[handout]} />
      {data && (
        <>
          <SectionHeading small title="Personal link" />
          <PersonalLinkPanel
            {...{ weekend, userId, phone }}
            linkMadeAt={data.linkMadeAt}
            isCurrent={!handout.error}
          />
          <Divider />
          <SectionHeading small title="Text or paper" />
          <AppText tone="quiet">These have their references and room, and will not follow a change.</AppText>
          <Cluster>
            <ToolButton icon="copy" label="Copy as text" onPress={() => copy(data.text, 'Itinerary')} />
            <ToolButton
              icon="print"
              label="Print"
              onPress={() => print(travelPaths.handouts.person(weekend.id, userId))}
            />
          </Cluster>
          <Card>
            <AppText variant="note" selectable testID="itinerary-text">
              {data.text}
            </AppText>
          </Card>
        </>
      )}
    </Drawer>
  );
}
