import { z } from 'zod';
import { readAmount } from './amounts';
import {
  clientIdSchema,
  currencySchema,
  freeText,
  idSchema,
  instantSchema,
  plainDateSchema,
} from '../common/schemas';
import { EXPENSE_STATUSES } from './expenseRules';
import { optionalReasonSchema, ownRowsQuerySchema, requireReasonToReject } from './reviews';
import { fileUrlSchema } from '../common/uploads';

const expenseCategorySchema = z.enum(['meals', 'transport', 'fuel', 'lodging', 'other'], {
  error: 'Choose meals, transport, fuel, lodging or other.',
});

const statusSchema = z.enum(EXPENSE_STATUSES, { error: 'Choose submitted, approved, rejected or paid.' });
const versionSchema = z.int32({ error: 'Give the version of the claim that you saw.' });

/** As it was typed. What it means depends on the currency: see `readMoney`. */
const amountSchema = z
  .string({ error: 'Give the amount as text, such as "18.40".' })
  .max(30, 'Enter an amount such as 18.40.')
  .superRefine((typed, context) => {
    const { problem } = readAmount(typed);
    if (problem && readAmount(typed, true).problem) context.addIssue({ code: 'custom', message: problem });
  });

export const expenseSchema = z.object({
  id: idSchema,
  userId: idSchema,
  clientId: z.string(),
  weekendId: idSchema,
  /** Here because a claim outlasts its owner's place in the weekend. */
  weekendName: z.string(),
  amount: z.string(),
  currency: z.string(),
  category: expenseCategorySchema,
  spentOn: z.string(),
  note: z.string(),
  /** Null once its owner's data has been deleted. */
  receiptUrl: z.string().nullable(),
  receiptMime: z.string().nullable(),
  status: statusSchema,
  reviewerId: idSchema.nullable(),
  rejectReason: z.string().nullable(),
  /** The rejected claim that this one was made from. */
  correctsId: idSchema.nullable(),
  /** Rises with each edit and review. */
  version: z.number(),
  updatedAt: instantSchema,
});
export type Expense = z.infer<typeof expenseSchema>;

export const expenseFieldsSchema = z.object({
  weekendId: idSchema,
  amount: amountSchema,
  currency: currencySchema,
  category: expenseCategorySchema,
  spentOn: plainDateSchema,
  note: freeText(1000).optional(),
  correctsId: idSchema.nullish(),
});
export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;

/** `POST /expenses` */
export const newExpenseSchema = expenseFieldsSchema.extend({
  clientId: clientIdSchema,
  receiptUrl: fileUrlSchema,
});
export type NewExpense = z.infer<typeof newExpenseSchema>;

/** `PATCH /expenses/:id`. With a `clientId` of its own, sending it again changes nothing. */
export const expenseEditSchema = newExpenseSchema.partial();
export type ExpenseEdit = z.infer<typeof expenseEditSchema>;

/** `POST /expenses/:id/review` */
export const expenseReviewSchema = z
  .object({ status: statusSchema, rejectReason: optionalReasonSchema, version: versionSchema.optional() })
  .superRefine(requireReasonToReject);
export type ExpenseReview = z.infer<typeof expenseReviewSchema>;

/** `GET /expenses` */
export const expenseQuerySchema = ownRowsQuerySchema.extend({
  status: statusSchema.optional(),
  weekendId: idSchema.optional(),
  userId: idSchema.optional(),
});
export type ExpenseQuery = z.infer<typeof expenseQuerySchema>;

const MAX_CLAIMS_IN_PAYMENT = 1000;

/** `POST /expenses/payments`: one person's approved claims, as the office saw them. All are marked paid, or none. */
export const paymentSchema = z.object({
  clientId: clientIdSchema.optional(),
  expenseIds: z
    .array(idSchema, { error: 'List the claims by id.' })
    .min(1, 'Choose a claim.')
    .max(MAX_CLAIMS_IN_PAYMENT, `Pay at most ${MAX_CLAIMS_IN_PAYMENT} claims together. Choose a weekend.`),
});

/** A row of `GET /expenses/weekends`: a weekend that a claim can be for. */
export const claimWeekendSchema = z.object({
  id: idSchema,
  name: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  /** The venue's, where its country is known. */
  currency: z.string().optional(),
});
export type ClaimWeekend = z.infer<typeof claimWeekendSchema>;
