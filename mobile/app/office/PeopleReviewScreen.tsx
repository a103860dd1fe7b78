import type { IssuedLink } from '@crew-travel/contract/people/people';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, IconButton, Notice, ScreenFrame } from '@/components/core';
import { ReadGate } from '@/components/loading/ReadGate';
import { TeamOpened } from '@/components/office/reopening/TeamOpened';
import { VerdictDrawer } from '@/components/office/reopening/VerdictDrawer';
import { VerdictList } from '@/components/office/reopening/VerdictList';
import { correctionWords } from '@/components/office/reopening/verdictWords';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { usePeople, useTeamActions, useTeamNames } from '@/hooks/api/usePeople';
import { useAccount } from '@/hooks/session/useAccount';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { askToConfirm } from '@/lib/feedback/confirm';
import { isCorrected, withVerdicts, type Verdict } from '@/lib/office/verdicts';
import { instantText } from '@/lib/time/formats';

/** Stands in place of the weekend list until the coordinator has opened a restored team. */
export default function PeopleReviewScreen({ onDone }: { onDone: () => void }): ReactElement {
  const navigation = useNavigation();
  const { user, team } = useAccount();
  const read = usePeople();
  const { people, nameOf } = useTeamNames();
  const { finishReview, busy } = useTeamActions();
  const [given, setGiven] = useState<Record<string, Verdict>>({});
  const [openId, setOpenId] = useState<string | null>(null);
  const [links, setLinks] = useState<IssuedLink[]>();
  const isOpen = links !== undefined || (!team.awaitsReview && !busy);
  const everyone = withVerdicts(people, given);
  const corrected = everyone.filter(isCorrected);
  useUnsavedGuard(!isOpen && corrected.length > 0);
  if (isOpen) return <TeamOpened links={links ?? []} onDone={onDone} />;

  const finish = async (): Promise<void> => {
    const lines = corrected.map((one) => correctionWords(one, nameOf));
    const rest = `Everyone${lines.length > 0 ? ' else' : ''} comes back as listed, and sees what their role allows.`;
    const sure = await askToConfirm({
      title: 'Open the team?',
      message: [...lines, rest].join('\n\n'),
      confirmLabel: 'Open',
      destructive: corrected.some(({ verdict }) => verdict.standing === 'erased'),
    });
    const corrections = corrected.map(({ person, changes }) => ({ userId: person.id, ...changes }));
    if (sure) setLinks((await finishReview(corrections))?.result);
  };
  const opened = everyone.find(({ person }) => person.id === openId);
  const backedUpAt = team.awaitsReview?.backedUpAt;
  const ownZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  return (
    <ScreenFrame
      label={team.name}
      title="Review the people"
      banner={<ConnectionNotice />}
      actions={
        <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      }
      footer={read.data && <ActionButton label="Open the team" busy={busy} onPress={finish} />}
    >
      <Notice
        tone="amber"
        title={`Restored from a backup${backedUpAt ? ` of ${instantText(backedUpAt, ownZone)}` : ''}`}
        message="Nobody else can get in until you have checked this list. Correct whoever has since left, been erased or changed role, and whom each manager represents."
      />
      <ReadGate read={read}>
        {() => <VerdictList everyone={everyone} ownId={user.id} nameOf={nameOf} onOpen={setOpenId} />}
      </ReadGate>
      {opened && (
        <VerdictDrawer
          key={opened.person.id}
          reviewed={opened}
          everyone={everyone}
          onClose={() => setOpenId(null)}
          onSettle={(verdict) => {
            setGiven({ ...given, [opened.person.id]: verdict });
            setOpenId(null);
          }}
        />
      )}
    </ScreenFrame>
  );
}
