/** Something that the operator can put right. The command line prints its message and nothing else. */
export class CommandError extends Error {}

export interface Command {
  /** The words that choose it, such as "team create". */
  name: string;
  /** Options that must be given, each with the word that stands for its value in the help. */
  options?: Record<string, string>;
  /** The same, for those that may be left out. */
  optional?: Record<string, string>;
  /** Options with no value, which may be left out. */
  switches?: string[];
  /** The word for its one argument, if it takes one. */
  argument?: string;
  summary: string;
  run(given: { options: Record<string, unknown>; argument: string }): Promise<void>;
}
