import type { Paper } from '@crew-travel/contract/paperwork/papers';
import { compareText } from '@crew-travel/contract/plan/planRecords';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Column } from '@/components/office/tables/DeskRow';
import { DeskTable } from '@/components/office/tables/DeskTable';
import { DeskTools } from '@/components/office/tables/DeskTools';
import { PaperChips } from '@/components/papers/PaperChips';
import { PaperRow } from '@/components/papers/PaperRow';
import { PaperDrawer } from '@/components/papers/PaperDrawer';
import { useTeamPapers } from '@/hooks/api/usePapers';
import { useTeamNames } from '@/hooks/api/usePeople';
import { useSearch } from '@/hooks/ui/useSearch';
import { PAPER_TYPES, paperDetail, STANDINGS } from '@/lib/paperwork/words';
import { PaperActions } from './PaperActions';

const typeOf = ({ type }: Paper): string => PAPER_TYPES[type].label;

/** What runs out first comes first. A rejected paper is of no use, so it goes last. */
const expiryOf = ({ status, expiresOn }: Paper): string => (status === 'rejected' ? 'z' : (expiresOn ?? 'y'));

export function PaperTable({ views, reviewed }: { views: ReactNode; reviewed: boolean }): ReactElement {
  const read = useTeamPapers();
  const { nameOf } = useTeamNames();
  const [openId, setOpenId] = useState<string>();
  const opened = read.data?.find(({ id }) => id === openId);
  const papers = (read.data ?? []).filter(({ status }) => (status !== 'submitted') === reviewed);
  if (reviewed) papers.sort((one, other) => compareText(expiryOf(one), expiryOf(other)));
  const search = useSearch(papers, (paper) => [nameOf(paper.userId), typeOf(paper), paper.country]);
  const close = (): void => setOpenId(undefined);

  const columns: Column<Paper>[] = [
    { title: 'Person', look: 'name', cell: ({ userId }) => nameOf(userId) },
    { title: 'Paper', width: 90, cell: typeOf },
    {
      title: 'Details',
      look: 'quiet',
      flex: 1.6,
      cell: (paper) => dotted(...paperDetail(paper).split('\n'), paper.rejectReason),
    },
    { title: 'Status', cell: (paper) => <PaperChips paper={paper} standing={paper.status} /> },
  ];

  return (
    <>
      <DeskTable
        search={search}
        keyOf={({ id }) => id}
        columns={columns}
        onOpen={({ id }) => setOpenId(id)}
        phoneRow={(paper) => (
          <PaperRow
            paper={paper}
            standing={paper.status}
            owner={nameOf(paper.userId)}
            onPress={() => setOpenId(paper.id)}
          />
        )}
        labelOf={(paper) =>
          dotted(nameOf(paper.userId), typeOf(paper), paperDetail(paper), STANDINGS[paper.status].label)
        }
        tools={<DeskTools search={search} searchLabel="Person, paper or country" views={views} />}
        read={read}
        empty={{
          icon: 'id-card',
          title: reviewed ? 'No papers reviewed yet.' : 'Nothing to review.',
          message: 'Request a paper, and it appears here when it is sent.',
        }}
      />
      {opened && (
        <PaperDrawer
          paper={opened}
          source={opened}
          label={nameOf(opened.userId)}
          onClose={close}
          footer={<PaperActions paper={opened} onDone={close} />}
        />
      )}
    </>
  );
}
