import { Subscription } from 'rxjs';
import type { Services } from '../services/context';
import type { Database } from '../store/database';
import { startDeletionPurge } from './deletions';
import { startFlagSender } from './flags';
import { startQueue } from './grading/queue';
import { tastingQueue } from './grading/tasting-queue';
import { paperAnswerQueue, writtenQueue } from './grading/written-queue';
import { startPaperDeadlines } from './paper-deadlines';

/** Starts the work that outlives a screen. Of several browser tabs, only one runs it. */
export function startJobs(
  services: Services,
  database: Database,
  notifyStudent: (message: string) => void,
): Subscription {
  const jobs = new Subscription();
  jobs.add(
    services.databases.acquireLock(database.name).subscribe(() => {
      jobs.add(startQueue(tastingQueue, services, database, notifyStudent));
      jobs.add(startQueue(writtenQueue, services, database, notifyStudent));
      jobs.add(startQueue(paperAnswerQueue, services, database, notifyStudent));
      jobs.add(startPaperDeadlines(services, database, notifyStudent));
      jobs.add(startFlagSender(services, database));
      jobs.add(startDeletionPurge(database));
    }),
  );
  return jobs;
}
