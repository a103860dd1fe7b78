import { z } from 'zod';
import {
  currencySchema,
  emailSchema,
  freeText,
  idSchema,
  instantSchema,
  phoneSchema,
  requiredText,
} from '../common/schemas';
import { isCurrency } from '../paperwork/currencies';

export const MIN_PASSWORD_LENGTH = 10;

export const roleSchema = z.enum(['crew', 'manager', 'coordinator'], {
  error: 'Choose crew, manager or coordinator.',
});
export type Role = z.infer<typeof roleSchema>;

export const displayNameSchema = requiredText(100, 'Enter a name.');

const passwordSchema = z.string({ error: 'Enter a password.' }).max(256, 'Use at most 256 characters.');
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);
const linkTokenSchema = requiredText(200, 'The link has no token.');

const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  teamId: idSchema,
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** `GET /me` */
export const identitySchema = z.object({
  user: accountSchema,
  team: z.object({
    id: idSchema,
    name: z.string(),
    homeCurrency: z.string(),
    /** Only while a restore keeps the team closed. A backup by 0.2.0 does not say when it was made. */
    awaitsReview: z.object({ backedUpAt: instantSchema.nullable() }).optional(),
  }),
  represented: z.array(z.object({ id: idSchema, displayName: z.string() })),
});
export type Identity = z.infer<typeof identitySchema>;

/** The answer of each route that signs someone in. */
export const signedInSchema = identitySchema.extend({ token: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;

/** `POST /auth/login` */
export const credentialsSchema = z.object({
  email: freeText(254).toLowerCase().min(1, 'Enter your email address.'),
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** `POST /auth/forgot-password` */
export const forgottenPasswordSchema = credentialsSchema.pick({ email: true });

/** `GET /auth/offer`: what the server has for someone who is not yet signed in. */
export const serverOfferSchema = z.object({
  /** Whether it can mail a reset link. */
  mail: z.boolean(),
  /** Where the operator's own builds can be had. */
  phoneApps: z.object({ ios: z.string().nullable(), android: z.string().nullable() }),
  /** Why passwords have stopped working, after a restore. */
  notice: z.string().optional(),
});
export type ServerOffer = z.infer<typeof serverOfferSchema>;

/** `POST /auth/reset-password` */
export const linkPasswordSchema = z.object({ token: linkTokenSchema, password: newPasswordSchema });

/** `POST /auth/accept-invite` */
export const inviteAcceptanceSchema = linkPasswordSchema.extend({ sharedPhone: phoneSchema.optional() });
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;

const linkKindSchema = z.enum(['invite', 'reset', 'setup']);
export type LinkKind = z.infer<typeof linkKindSchema>;

/** `POST /auth/link`: whom a link is for, without using it up. 410, with the cause, when it does not work. */
export const linkQuestionSchema = z.object({ kind: linkKindSchema, token: linkTokenSchema });
export const linkHolderSchema = z.object({
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  teamName: z.string().nullable(),
});
export type LinkHolder = z.infer<typeof linkHolderSchema>;

export const newTeamSchema = z.object({
  teamName: requiredText(100, "Enter the team's name."),
  homeCurrency: currencySchema.refine(isCurrency, 'Enter a currency code such as EUR, GBP or USD.'),
  email: emailSchema,
  displayName: displayNameSchema,
});
export type NewTeam = z.infer<typeof newTeamSchema>;

/** `POST /auth/setup`: the first run's one-time link makes the team and signs its coordinator in. */
export const teamSetupSchema = newTeamSchema.extend(linkPasswordSchema.shape);
export type TeamSetup = z.infer<typeof teamSetupSchema>;

/** `POST /me/password`: ends the account's other sessions. */
export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
