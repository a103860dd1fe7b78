import { moneyText } from '@crew-travel/contract/paperwork/currencies';
import { EXPENSE_STATUSES, type ExpenseStatus } from '@crew-travel/contract/paperwork/expenseRules';
import type { Expense } from '@crew-travel/contract/paperwork/expenses';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ChoiceField, Segmented } from '@/components/core';
import type { Column } from '@/components/office/tables/DeskRow';
import { DeskTable } from '@/components/office/tables/DeskTable';
import { DeskTools } from '@/components/office/tables/DeskTools';
import { ClaimRow } from '@/components/expenses/ClaimRow';
import { useTeamClaims } from '@/hooks/api/useExpenses';
import { useTeamNames } from '@/hooks/api/usePeople';
import { EXPENSE_CATEGORIES, STANDINGS } from '@/lib/paperwork/words';
import { dateWithYearText } from '@/lib/time/formats';
import { useTextScale } from '@/theme';
import { ClaimReviewDrawer } from './ClaimReviewDrawer';
import { ClaimTools } from './ClaimTools';
import { useClaimFilter } from './useClaimFilter';

const VIEWS = EXPENSE_STATUSES.map((value) => ({ value, label: STANDINGS[value].label }));

const WIDTH_FOR_SEGMENTS = 380;

const categoryOf = ({ category }: Expense): string => EXPENSE_CATEGORIES[category].label;

/** The team's claims of one status. */
export function ClaimTable(): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const [status, setStatus] = useState<ExpenseStatus>('submitted');
  const [opened, setOpened] = useState<Expense>();
  const read = useTeamClaims(status);
  const { nameOf } = useTeamNames();
  const claims = read.data ?? [];
  const filter = useClaimFilter(claims);
  const { search, shown } = filter;

  const views =
    width / fontScale >= WIDTH_FOR_SEGMENTS ? (
      <Segmented label="Status" options={VIEWS} value={status} onChange={setStatus} />
    ) : (
      <ChoiceField label="Status" options={VIEWS} value={status} onChange={setStatus} />
    );

  const columns: Column<Expense>[] = [
    { title: 'Person', look: 'name', cell: ({ userId }) => nameOf(userId) },
    { title: 'Spent on', look: 'code', width: 110, cell: ({ spentOn }) => dateWithYearText(spentOn) },
    { title: 'Weekend', cell: ({ weekendName }) => weekendName },
    { title: 'Category', width: 90, cell: categoryOf },
    {
      title: 'Note',
      look: 'quiet',
      flex: 1.6,
      cell: ({ note, rejectReason }) => dotted(note, rejectReason && `Rejected: ${rejectReason}`),
    },
    { title: 'Amount', look: 'amount', width: 130, cell: moneyText },
  ];

  return (
    <>
      <DeskTable
        search={search}
        rows={shown}
        keyOf={({ id }) => id}
        columns={columns}
        onOpen={setOpened}
        phoneRow={(claim) => (
          <ClaimRow
            claim={claim}
            standing={claim.status}
            owner={nameOf(claim.userId)}
            trouble={claim.rejectReason}
            onPress={() => setOpened(claim)}
          />
        )}
        tools={
          <>
            <DeskTools search={search} searchLabel="Person, weekend or note" views={views} />
            <ClaimTools status={status} claims={claims} filter={filter} nameOf={nameOf} />
          </>
        }
        read={read}
        empty={{
          icon: 'receipt',
          title: `No ${status} claims.`,
          message:
            claims.length > 0
              ? 'Choose another person or weekend.'
              : 'Claims appear here as people send them in.',
        }}
      />
      {opened && (
        <ClaimReviewDrawer
          opened={opened}
          latest={claims.find(({ id }) => id === opened.id)}
          owner={nameOf(opened.userId)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
