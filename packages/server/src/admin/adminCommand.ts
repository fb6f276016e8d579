import type { Db } from '../database/database';

export type Say = (line: string) => void;

/** It may run inside a live server, so it prints only by `say` and fails by `OperatorError`. */
export type AdminCommand = {
  name: string;
  description: string;
  /** A file's path is made absolute before `run` gets it. */
  argument: { name: string; description: string; isFile?: boolean };
  run(db: Db, argument: string, say: Say): Promise<void>;
};

/** The lines of JSON between a command and the process that holds the data folder. */
export type AdminRequest = { name: string; argument: string };
export type AdminAnswer = { line: string } | { failure: string } | { done: true };
