import { parseArgs } from 'node:util';
import { version } from '../../../package.json';
import { coordinatorAppointCommand, passwordResetCommand, teamCreateCommand } from './accountCommands';
import { CommandError, type Command } from './command';
import { backupCommand, moveCommand, nightlyBackupCommand, restoreCommand } from './dataCommands';
import { doctorCommand } from './doctorCommand';
import { failureWords } from './failureWords';
import { serveCommand } from './serveCommand';
import { becomeDataOwner } from './serverData';

export const COMMANDS = [
  serveCommand,
  doctorCommand,
  teamCreateCommand,
  passwordResetCommand,
  coordinatorAppointCommand,
  backupCommand,
  nightlyBackupCommand,
  restoreCommand,
  moveCommand,
];

function usageOf({ name, options = {}, optional = {}, switches = [], argument }: Command): string {
  const flags = Object.entries(options).map(([option, value]) => `--${option} ${value}`);
  const extras = Object.entries(optional).map(([option, value]) => `[--${option} ${value}]`);
  const words = [name, argument, ...flags, ...extras, ...switches.map((option) => `[--${option}]`)];
  return `crew-travel ${words.filter(Boolean).join(' ')}`;
}

const HELP = [
  ...COMMANDS.map((command) => `${usageOf(command)}\n    ${command.summary}`),
  '\nSettings come from the environment: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL and more.',
  'An installed server has them in /etc/crew-travel.env. They are all in docs/operator.md.',
].join('\n');

type Given = Parameters<Command['run']>[0];

function readArguments(command: Command, args: string[]): Given {
  const required = Object.keys(command.options ?? {});
  const options: Record<string, { type: 'string' | 'boolean' }> = Object.fromEntries([
    ...Object.keys({ ...command.options, ...command.optional }).map((name) => [name, { type: 'string' }]),
    ...(command.switches ?? []).map((name) => [name, { type: 'boolean' }]),
  ]);
  try {
    const { values, positionals } = parseArgs({ args, options, allowPositionals: Boolean(command.argument) });
    const missing = required.filter((name) => values[name] === undefined).map((name) => `--${name}`);
    if (missing.length > 0) throw new Error(`Give ${missing.join(', ')}.`);
    if (command.argument && positionals.length !== 1) throw new Error(`Give one ${command.argument}.`);
    return { options: values, argument: positionals[0] ?? '' };
  } catch (error) {
    throw new CommandError(`${(error as Error).message}\nUsage: ${usageOf(command)}`);
  }
}

export function readCommandLine(args: string[]): { command: Command; given: Given } {
  const command = COMMANDS.find(({ name }) => name.split(' ').every((word, index) => args[index] === word));
  if (!command) throw new CommandError(`There is no command "${args.slice(0, 2).join(' ')}".\n\n${HELP}`);
  return { command, given: readArguments(command, args.slice(command.name.split(' ').length)) };
}

async function dispatch(args: string[]): Promise<void> {
  if (args[0] === '--version') return console.log(version);
  if (args.length === 0 || args[0] === 'help' || args.includes('--help') || args.includes('-h')) {
    return console.log(HELP);
  }
  const { command, given } = readCommandLine(args);
  await becomeDataOwner();
  await command.run(given);
}

/** Gives the exit status. */
export async function runCommandLine(args: string[]): Promise<number> {
  try {
    await dispatch(args);
    return 0;
  } catch (error) {
    console.error(failureWords(error) ?? error);
    return 1;
  }
}
