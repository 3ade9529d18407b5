import type { Mailer } from './accounts/mailer';
import type { ServerConfig } from './config';
import type { Database } from './database/connection';
import type { Examiner } from './grading/examiner';
import type { BackgroundTasks } from './http/background-tasks';
import type { RateLimits } from './http/rate-limits';

/** What routes depend on. */
export interface Context {
  config: ServerConfig;
  database: Database;
  examiner: Examiner;
  mailer: Mailer;
  rateLimits: RateLimits;
  backgroundTasks: BackgroundTasks;
}
