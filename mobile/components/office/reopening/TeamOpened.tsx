import type { IssuedLink } from '@crew-travel/contract/people/people';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, Notice, ScreenFrame } from '@/components/core';
import { InviteEveryoneDrawer } from '@/components/office/people/InviteEveryoneDrawer';
import { canBeInvited } from '@/components/office/people/personWords';
import { useTeamNames } from '@/hooks/api/usePeople';

export function TeamOpened({ links, onDone }: { links: IssuedLink[]; onDone: () => void }): ReactElement {
  const [inviting, setInviting] = useState(false);
  const notYetIn = useTeamNames().people.filter(canBeInvited).length;
  const unmailed = links.filter(({ mailed }) => !mailed);
  return (
    <ScreenFrame
      label="After the restore"
      title="Team open"
      footer={<ActionButton label="Go to the weekends" onPress={onDone} />}
    >
      {unmailed.length > 0 && (
        <Notice
          tone="amber"
          title="Pass on the links"
          message={`This server sends no mail. To choose a new password, ${countedPeople(unmailed.length)} will need a link from you.`}
          action={{ label: 'Get the links', onPress: () => setInviting(true) }}
        />
      )}
      {links.length > unmailed.length && (
        <Notice
          tone="green"
          message={`A link to choose a new password is on its way to ${countedPeople(links.length)}.`}
        />
      )}
      <AppText tone="quiet">
        Until someone has used their link, their phone shows the plan that it last had and hears of no change.
        People shows who is back in.
      </AppText>
      <AppText tone="quiet">
        Next, make again any change to the plans since the backup, and invite whoever has joined since.
      </AppText>
      {inviting && <InviteEveryoneDrawer count={notYetIn} onClose={() => setInviting(false)} />}
    </ScreenFrame>
  );
}
