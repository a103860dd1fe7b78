import { newTeamSchema } from '@crew-travel/contract/people/accounts';
import { emailSchema } from '@crew-travel/contract/common/schemas';
import type { IssuedLink } from '@crew-travel/contract/people/people';
import { z } from 'zod';
import { createTeam, issueLinkByEmail } from '../accounts/newAccounts';
import { appointCoordinator } from '../people/appointCoordinator';
import { CommandError, type Command } from './command';
import { withData, withDataOrNew } from './serverData';

const { teamName, homeCurrency, email, displayName } = newTeamSchema.shape;
const teamOptionsSchema = z.object({
  name: teamName,
  currency: homeCurrency,
  email,
  'display-name': displayName,
});

function checked<Options>(schema: z.ZodType<Options>, options: unknown): Options {
  const { data, error } = schema.safeParse(options);
  if (!error) return data;
  throw new CommandError(
    error.issues.map(({ path, message }) => `--${path.join('.')}: ${message}`).join('\n'),
  );
}

/** Scripts read the link from the last line. */
export function printLink(recipient: string, { url, expiresAt, warning }: IssuedLink): void {
  if (warning) console.log(warning);
  console.log(
    `Give this link to ${recipient}. It works once, until ${expiresAt.slice(0, 16).replace('T', ' ')} UTC:`,
  );
  console.log(url);
}

export const teamCreateCommand: Command = {
  name: 'team create',
  options: { name: 'NAME', currency: 'EUR', email: 'EMAIL', 'display-name': 'NAME' },
  summary: 'Makes a team, and prints the invite link of its first coordinator.',
  async run({ options }) {
    const given = checked(teamOptionsSchema, options);
    const team = {
      teamName: given.name,
      homeCurrency: given.currency,
      email: given.email,
      displayName: given['display-name'],
    };
    printLink(team.email, await withDataOrNew((services) => createTeam(services, team)));
  },
};

export const passwordResetCommand: Command = {
  name: 'password reset',
  options: { email: 'EMAIL' },
  summary: 'Prints a link with which that person chooses a new password.',
  async run({ options }) {
    const given = checked(z.object({ email: emailSchema }), options);
    printLink(given.email, await withData((services) => issueLinkByEmail(services, given.email)));
  },
};

const appointmentSchema = z.object({
  email,
  'display-name': displayName.optional(),
  team: z.string().optional(),
});

export const coordinatorAppointCommand: Command = {
  name: 'coordinator appoint',
  options: { email: 'EMAIL' },
  optional: { 'display-name': 'NAME', team: 'NAME' },
  summary: 'Makes someone a coordinator, and prints an invite link if they cannot sign in yet.',
  async run({ options }) {
    const given = checked(appointmentSchema, options);
    const appointment = { ...given, displayName: given['display-name'] };
    const invite = await withData((services) => appointCoordinator(services, appointment));
    console.log(`${given.email} is now a coordinator.`);
    if (invite) printLink(given.email, invite);
  },
};
