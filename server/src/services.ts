import type { Logger } from 'pino';
import type { CodeLimits } from './auth/codeLimits';
import type { MailCode } from './auth/codeMailer';
import type { AskCompanion } from './chat/companion';
import type { Database } from './database/database';
import type { KeyedHash } from './hashes';
import type { PendingWork } from './pendingWork';

/** What the routes are handed. */
export interface Services {
  logger: Logger;
  database: Database;
  keyedHash: KeyedHash;
  pendingWork: PendingWork;
  codeLimits: CodeLimits;
  mailCode: MailCode;
  askCompanion: AskCompanion;
}
