import { countedPeople } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Drawer } from '@/components/core';
import { useOutsideServices } from '@/hooks/api/useWeekends';
import { useSheetDownload } from '@/hooks/api/useSheets';
import { useTeamActions } from '@/hooks/api/usePeople';
import { travelPaths } from '@/lib/api/travelPaths';
import { showToast } from '@/lib/feedback/toast';

export function InviteEveryoneDrawer({
  count,
  onClose,
}: {
  count: number;
  onClose: () => void;
}): ReactElement {
  const canMail = useOutsideServices().data?.mail === true;
  const { mailInvites, busy: mailing } = useTeamActions();
  const { download, busy } = useSheetDownload();
  const mail = async (): Promise<void> => {
    const sent = await mailInvites();
    if (!sent) return;
    showToast(`Invites are on their way to ${countedPeople(sent.result.length)}.`);
    onClose();
  };
  const takeSheet = async (): Promise<void> => {
    if (
      await download({
        path: travelPaths.sheets.inviteLinks,
        method: 'POST',
        name: 'Invite links',
        format: 'xlsx',
      })
    )
      onClose();
  };
  return (
    <Drawer open small title={`Invite ${countedPeople(count)}`} onClose={onClose}>
      <AppText tone="quiet">
        Each gets a fresh link that works once, for 7 days. Their earlier links stop working.
        {canMail ? '' : ' This server sends no mail, so pass each link on yourself.'}
      </AppText>
      {canMail && <ActionButton icon="mail" label="Send by mail" busy={mailing} onPress={mail} />}
      <ActionButton
        kind={canMail ? 'secondary' : 'primary'}
        icon="download"
        label="Download a sheet of links"
        busy={busy}
        onPress={takeSheet}
      />
    </Drawer>
  );
}
