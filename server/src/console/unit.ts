import type { Language } from '@hitohi/core/enums';
import type { MysqlUnit } from '../store/mysqlStore';

/** Whom the audit log names for a change. */
interface Actor {
  id: string;
  name: string;
}

export const COMMAND_LINE: Actor = { id: 'command-line', name: 'Command line' };

/** All that a service of the console is handed. */
export interface ConsoleUnit extends MysqlUnit {
  actor: Actor;
  /** The language in which the actor reads the answer. */
  language: Language;
}
