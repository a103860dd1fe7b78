import { z } from 'zod';
import { displayNameSchema, roleSchema } from './accounts';
import { emailSchema, freeText, idSchema, instantSchema, phoneSchema, requiredText } from '../common/schemas';

/** A row of `GET /people`, which only the office reads. */
export const personSchema = z.object({
  id: idSchema,
  /** Empty for someone known by name alone. */
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  phone: z.string(),
  groups: z.array(z.string()),
  representedUserIds: z.array(idSchema),
  state: z.enum(['notInvited', 'invited', 'inviteExpired', 'active', 'deactivated']),
  inviteExpiresAt: instantSchema.nullable(),
  deletionRequestedAt: instantSchema.nullable(),
  /** When their mailbox refused the last mail for good. */
  mailRefusedAt: instantSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

const emailOrNoneSchema = freeText(254)
  .toLowerCase()
  .superRefine((typed, context) => {
    const fault = typed && emailSchema.safeParse(typed).error?.issues[0]?.message;
    if (fault) context.addIssue(fault);
  });

const personDetailsSchema = z.object({
  email: emailOrNoneSchema,
  displayName: displayNameSchema,
  role: roleSchema,
  phone: phoneSchema,
  groups: z.array(requiredText(50, 'Name the group.')).max(30, 'Use at most 30 groups.'),
  representedUserIds: z.array(idSchema).max(100, 'A manager can represent at most 100 people.'),
});

/** `POST /people` adds someone, for whom a name is enough. */
export const newPersonSchema = personDetailsSchema.partial({
  email: true,
  phone: true,
  groups: true,
  representedUserIds: true,
});
export type NewPerson = z.infer<typeof newPersonSchema>;

/** `POST /invites` adds and invites them. */
export const inviteeSchema = newPersonSchema.extend({ email: emailSchema });
export type Invitee = z.infer<typeof inviteeSchema>;

/** `PATCH /people/:id` */
export const personEditSchema = personDetailsSchema.partial();
export type PersonEdit = z.infer<typeof personEditSchema>;

/** An invite or password-reset link. The server keeps only its hash, so it is shown this once. */
export const issuedLinkSchema = z.object({
  userId: idSchema,
  token: z.string(),
  url: z.string(),
  expiresAt: instantSchema,
  mailed: z.boolean(),
  /** Why it will not open on their phone. */
  warning: z.string().nullable(),
});
export type IssuedLink = z.infer<typeof issuedLinkSchema>;

/** `GET /people/:id/holdings`: what someone still has in weekends that are not over. */
export const holdingSchema = z.object({
  weekendId: idSchema,
  weekendName: z.string(),
  lines: z.array(z.string()),
});
export type Holding = z.infer<typeof holdingSchema>;

/** `GET /services`: what the operator has switched on. */
export const outsideServicesSchema = z.object({
  push: z.boolean(),
  mail: z.boolean(),
  /** The server's address is loopback, which no phone can open. */
  localOnly: z.boolean(),
  flightSource: z.boolean(),
});
export type OutsideServices = z.infer<typeof outsideServicesSchema>;
