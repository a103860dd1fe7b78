import { amountText, totalsByCurrency, type Money } from '@crew-travel/contract/paperwork/amounts';
import { moneyText } from '@crew-travel/contract/paperwork/currencies';
import { counted, listInWords } from '@crew-travel/contract/text/counts';
import { definePush } from '../notifications/notify';

// Each is given its record's id, and says what stands when it is sent. Reasons stay off the lock screen.

export const paperRequestPush = definePush<string>('paperRequest', async ({ db }, id) => {
  const request = await db.selectFrom('paperRequests').selectAll().where('id', '=', id).executeTakeFirst();
  if (request?.state !== 'open') return undefined;
  const paper = request.type === 'other' ? 'paper' : request.type;
  return {
    title: request.rejectReason ? `Send your ${paper} again` : `The team needs your ${paper}`,
    body: request.rejectReason
      ? 'The last one was rejected. Open Papers to see why.'
      : 'Open Papers to photograph it.',
    target: { opens: 'papers' },
    collapseKey: `paper request ${id}`,
  };
});

function moneyOf({ hundredths, currency }: { hundredths: number; currency: string }): Money {
  return { amount: amountText(hundredths), currency };
}

export const claimReviewPush = definePush<string>('claimReview', async ({ db }, id) => {
  const claim = await db.selectFrom('expenses').selectAll().where('id', '=', id).executeTakeFirst();
  return (
    claim && {
      title: `Expense ${claim.status}`,
      body: `Your claim for ${moneyText(moneyOf(claim))} was ${claim.status}.`,
      target: { opens: 'expenses' },
      collapseKey: `claim ${id}`,
    }
  );
});

export const paymentPush = definePush<string[]>('payment', async ({ db }, ids) => {
  const claims = await db
    .selectFrom('expenses')
    .select(['hundredths', 'currency'])
    .where('id', 'in', ids)
    .execute();
  const totals = totalsByCurrency(claims.map(moneyOf)).map(moneyText);
  return {
    title: 'Expenses paid',
    body: `${listInWords(totals)}, for ${counted(claims.length, 'claim')}.`,
    target: { opens: 'expenses' },
    collapseKey: `claim ${ids[0]}`,
  };
});
