import { Subscription } from 'rxjs';
import type { Services } from '../services/context';
import { resumeErasures } from './erase-account';
import { startProfileSync } from './profile';
import { startReminderScheduler } from './reminders';

/** Starts the work that follows the session, and so also runs while no one is signed in. */
export function startSessionJobs(services: Services): Subscription {
  const jobs = new Subscription();
  jobs.add(resumeErasures(services));
  jobs.add(startProfileSync(services));
  jobs.add(startReminderScheduler(services));
  return jobs;
}
