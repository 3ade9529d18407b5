import { addDays } from '@coach/core/calendar';
import type { ContentPack } from '@coach/core/content';
import { getNow } from '@coach/mobile/src/services/clock';
import type { Services } from '@coach/mobile/src/services/context';
import { openDatabase } from '@coach/mobile/src/store/database';
import { SAMPLE_PREPARED_KEY, SAMPLE_USER } from './sample-accounts';
import { storeSampleHistory } from './sample-history';

const DAYS_TO_EXAM = 40;

/** At the first launch, gives the sample account an exam date and eight weeks of history. */
export async function prepareSampleAccount({ auth, databases, preferences }: Services) {
  if (preferences.getItem(SAMPLE_PREPARED_KEY) !== null) return;
  const pack = (await import('@coach/content/pack.json')).default as ContentPack;
  const database = await openDatabase(databases, SAMPLE_USER.id);
  await storeSampleHistory(database, { user: SAMPLE_USER, pack });
  await database.close();
  await auth.updateProfile({ examDate: addDays(getNow().day, DAYS_TO_EXAM) });
  preferences.setItem(SAMPLE_PREPARED_KEY, 'true');
}
