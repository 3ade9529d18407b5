import type { Page } from '@playwright/test';
import { SAMPLE_USER } from '../../dev/app/sample-accounts';
import { passAgeGate } from './account';
import { answerQuestions, getCardFront } from './daily';
import { endRecognitionRun, speakPhrase } from './recogniser';
import { fillReveal, getButton, getTextbox, getVisibleText, gradeWithConsent } from './tasting';

/** A path to open, the name of a button to press, or any other action. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

interface ScreenEntry {
  name: string;
  /** As in the file names under src/app, such as `/tasting/[id]`. */
  route: string;
  /** Is visible once the screen has loaded. */
  text: string | RegExp;
  /** Lead here from the previous entry of the same group. */
  steps: Step[];
}

function defineScreen(name: string, route: string, text: string | RegExp, ...steps: Step[]) {
  return { name, route, text, steps };
}

const fillField = (name: string, text: string) => (page: Page) => getTextbox(page, name).fill(text);

const selectOption = (name?: string) => (page: Page) =>
  page.getByRole('radio', { name }).first().click();

const repeatSteps = (count: number, ...steps: Step[]) =>
  Array.from({ length: count }, () => steps).flat();

const openTab = (name: string) => (page: Page) => page.getByRole('tab', { name }).click();

const setOffline = (isOffline: boolean) => (page: Page) => page.context().setOffline(isOffline);

const flipCard = (page: Page) => getCardFront(page).click();

/** Lasts until the page is loaded again. */
function failWrites(page: Page) {
  return page.evaluate(`void (IDBObjectStore.prototype.put = () => {
    throw new DOMException('The disk is full', 'QuotaExceededError');
  })`);
}

async function withholdCourse(page: Page) {
  await page.route('**/pack-*', () => undefined, { times: 1 });
  await page.goto('/theory', { waitUntil: 'domcontentloaded' });
}

async function endSession(page: Page) {
  await page.evaluate(() => localStorage.setItem('localAccounts', '[]'));
  await page.goto('/');
}

async function failDatabase(page: Page) {
  await page.addInitScript(`indexedDB.open = () => {
    throw new DOMException('The database is corrupt', 'UnknownError');
  }`);
  await page.reload();
}

async function saveBackup(page: Page): Promise<string> {
  await openPath(page, '/backup');
  const download = page.waitForEvent('download');
  await getButton(page, 'Save a backup').click();
  const filePath = await (await download).path();
  // The progress screen cannot be left.
  await getVisibleText(page, /^Last backup/).waitFor();
  return filePath;
}

async function openBackup(page: Page, filePath: string) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore from a file').click();
  await (await chooser).setFiles(filePath);
}

async function reopenBackup(page: Page) {
  await openBackup(page, await saveBackup(page));
}

/** Opens a backup that records the deletion of an item which has since been brought back. */
async function openConflictingBackup(page: Page) {
  const earlierPath = await saveBackup(page);
  await runSteps(page, ['/archive', 'Edit', /^Delete /]);
  await getVisibleText(page, /^Deleted/).waitFor();
  const laterPath = await saveBackup(page);
  await openBackup(page, earlierPath);
  await page.getByRole('switch', { name: 'Bring back what I deleted' }).check();
  await runSteps(page, ['Restore', 'Done', '/backup']);
  await openBackup(page, laterPath);
}

const NOTE =
  'I think a Chardonnay from Chablis, good quality, can age. Clear, pale lemon. On the nose medium intensity, youthful, green apple, lemon and wet stones. On the palate medium intensity and a medium finish. It is dry, with a light body, medium alcohol and medium plus acidity';
const ANSWER = 'A cool climate slows ripening, which keeps the acidity high and the fruit green.';
const DECK = 'Chablis;Chardonnay\nSancerre;Sauvignon Blanc\nBarolo';
const SIGN_UP_STEPS = [
  fillField('Activation code', 'DEVLEVEL3'),
  fillField('Name', 'New student'),
  fillField('E-mail', 'new@example.com'),
  fillField('Password', 'correct horse battery'),
];

/** Every screen and sheet. In this order, from the sample account, they share one page. */
// prettier-ignore
export const SCREEN_GROUPS = {
  tabs: [
    defineScreen('Home', '/', 'Recent', '/'),
    defineScreen('Practice', '/practice', 'Look it up', '/practice'),
    defineScreen('Archive', '/archive', /· Quiz$/, '/archive'),
    defineScreen('Archive, editing', '/archive', 'Done', 'Edit'),
    defineScreen('Archive, no match', '/archive', /^Nothing matches/, 'Done', fillField('Search the archive', 'zzz')),
    defineScreen('Analytics', '/analytics', 'Accuracy by field', '/analytics'),
    defineScreen('Analytics, palate', '/analytics', 'Calibration', selectOption('Palate')),
    defineScreen('Analytics, theory', '/analytics', 'Topics', selectOption('Theory')),
    defineScreen('Not found', '/+not-found', 'That link leads nowhere', '/nowhere'),
  ],
  // These need a window too narrow for the Archive's filters.
  narrow: [
    defineScreen('View menu', '/archive', 'Flights', '/archive', 'Show: All'),
    defineScreen('Archive, filtered', '/archive', /· Pass$/, selectOption('Tastings')),
  ],
  tasting: [
    defineScreen('Tasting', '/tasting/[id]', 'Appearance', '/', 'New tasting'),
    defineScreen('Aroma sheet', '/tasting/[id]', 'Primary', 'Add aromas'),
    defineScreen('Speech sheet', '/tasting/[id]', 'Allow and listen', 'Done', 'Start listening'),
    defineScreen('Tasting, spoken', '/tasting/[id]', 'medium plus acidity', 'Allow and listen', (page) => speakPhrase(page, NOTE)),
    defineScreen('Tasting, microphone denied', '/tasting/[id]', /access is off/, (page) => endRecognitionRun(page, 'not-allowed')),
    defineScreen('Reveal', '/tasting/[id]/reveal', 'Scan the label', fillReveal),
    defineScreen('Consent sheet', '/tasting/[id]/reveal', 'Allow AI marking?', 'Grade'),
    defineScreen('Result, ungraded', '/tasting/[id]/result', 'Mark it without AI', 'Save ungraded'),
    defineScreen('Tutor key', '/tasting/[id]/tutor-key', /^Still missing/, /^Enter my tutor/),
    defineScreen('Result', '/tasting/[id]/result', 'Your calls', 'Back', /^Mark against the style guide/),
    defineScreen('Exam mark sheet', '/tasting/[id]/result', 'Easy marks dropped', /^Exam-style mark/),
    defineScreen('Flag sheet', '/tasting/[id]/result', 'Send flag', 'Close', 'Flag this key as wrong'),
    defineScreen('Result, missing', '/tasting/[id]/result', "This tasting isn't here", '/tasting/unknown/result'),
  ],
  daily: [
    defineScreen('Fact', '/daily', 'Fact 1 of 3', '/daily?step=morning'),
    defineScreen('Card front', '/daily', 'Card 1 of 5', 'Next fact', 'Next fact', 'Continue'),
    defineScreen('Card back', '/daily', 'Did you know it?', flipCard),
    defineScreen('Card recap', '/daily', 'You knew 4 of 5', "Didn't", ...repeatSteps(4, flipCard, 'Knew')),
    defineScreen('Evening quiz', '/daily', 'Question 1 of 5', 'Continue'),
    defineScreen('Quiz recap', '/daily', /of 5 right$/, (page) => answerQuestions(page, 5)),
    defineScreen('Quiz result', '/attempt/[id]', 'Question 5', 'Review answers'),
    defineScreen('Goal complete', '/daily', /goal is done$/, 'Back', 'Continue', 'Next fact', 'Next fact', 'Finish'),
    defineScreen('More cards', '/cards', 'Card 1 of 10', 'More flash cards'),
  ],
  theory: [
    defineScreen('Theory', '/theory', 'Continue studying', '/theory'),
    defineScreen('Theory, search', '/theory', /^Found in/, fillField('Search the course', 'noble rot')),
    defineScreen('Chapter', '/chapter/[id]', 'Next chapter', '/chapter/alsace'),
    defineScreen('Chapter, missing', '/chapter/[id]', 'See my chapters', '/chapter/unknown'),
    defineScreen('Quiz, answered', '/chapter/[id]/quiz', 'Question 1 of 10', '/chapter/burgundy/quiz', selectOption()),
    defineScreen('My mistakes', '/mistakes', /^Question 1 of/, '/mistakes'),
    defineScreen('Written questions', '/chapter/[id]/written', /^Choose one/, '/chapter/burgundy/written'),
    defineScreen('Written question', '/written/[id]', 'Your answer', /^Describe Chablis and Meursault/),
    defineScreen('Written result, unmarked', '/attempt/[id]', 'Mark it myself', fillField('Your answer', ANSWER), 'Mark', 'Continue without AI'),
    defineScreen('Self-marking sheet', '/attempt/[id]', 'You wrote', 'Mark it myself', (page) => page.getByRole('checkbox').first().click()),
    defineScreen('Written result', '/attempt/[id]', 'Model answer', 'Save my mark'),
  ],
  cards: [
    defineScreen('My cards, empty', '/my-cards', 'Import a deck', '/my-cards'),
    defineScreen('New card', '/my-cards/new', 'Front', 'Add a card'),
    defineScreen('Discard sheet', '/my-cards/new', 'Keep editing', fillField('Front', 'Flor'), 'Back'),
    defineScreen('Import', '/my-cards/import', 'Choose a file', 'Discard', 'Import a deck'),
    defineScreen('Import preview', '/my-cards/import', 'Add 2 cards', fillField('Or paste your cards', DECK), 'Preview'),
    defineScreen('My cards', '/my-cards', '2 cards', 'Add 2 cards'),
    defineScreen('Edit card', '/my-cards/[id]', 'Front', /^Chablis/),
    defineScreen('Study my cards', '/my-cards/study', 'Card 1 of 2', '/my-cards/study'),
  ],
  practice: [
    defineScreen('Style guide', '/styles', 'Argentina', '/styles'),
    defineScreen('Style', '/styles/[id]', 'In the glass', '/styles/chablis'),
    defineScreen('Compare, choosing', '/styles/compare', 'Argentina', 'Compare with another'),
    defineScreen('Compare', '/styles/compare', 'How to tell them apart', '/styles/compare?first=chablis&second=sancerre'),
    defineScreen('Name the wine', '/drill/[id]', 'Which wine is it?', '/practice', /^Name the wine Read/),
    defineScreen('Name the wine, marked', '/drill/[id]', 'Next wine', selectOption()),
    defineScreen('Call the structure', '/drill/[id]', 'Check', 'Back', /^Call the structure Say/),
    defineScreen('Call the structure, marked', '/drill/[id]', 'Next wine', 'Check'),
    defineScreen('Drill review', '/drill/[id]', 'The wines', ...repeatSteps(2, 'Next wine', 'Check'), 'See my score'),
    defineScreen('New flight', '/flight/new', 'Time for each wine', '/flight/new', selectOption('Free flight')),
    defineScreen('Flight', '/flight/[id]', 'Next wine', 'Start the clock'),
    defineScreen('Flight hand-in sheet', '/flight/[id]', 'Keep tasting', selectOption('3'), 'Hand in'),
    defineScreen('Flight result', '/flight/[id]', 'Reveal the flight', 'Hand in and reveal'),
  ],
  exams: [
    defineScreen('Plan', '/plan', 'Read this week', '/plan'),
    defineScreen('Exam room', '/exams', 'Your mocks', '/exams'),
    defineScreen('Mock start sheet', '/exams', 'Start the clock', 'Sit a mock'),
    defineScreen('Mock question', '/exams/[id]', /^Question 1 of/, 'Start the clock', selectOption()),
    defineScreen('Mock overview sheet', '/exams/[id]', 'Your paper', 'All questions'),
    defineScreen('Mock written question', '/exams/[id]', 'Written part', 'Question 51, unanswered', fillField('Your answer', ANSWER)),
    defineScreen('Mock hand-in sheet', '/exams/[id]', 'Keep working', 'All questions', 'Hand in'),
    defineScreen('Mock result', '/exams/[id]', 'Marks by topic', 'Hand in anyway'),
    defineScreen('Mock answer', '/exams/[id]/answer/[questionId]', 'Mark it myself', /ungraded/),
    defineScreen('Mock review', '/exams/[id]/review', 'Question 50', 'Back', 'Review the questions'),
  ],
  settings: [
    defineScreen('Settings', '/settings', 'Your exam', '/settings'),
    defineScreen('Privacy', '/privacy', 'Your voice', '/privacy'),
    defineScreen('About', '/about', 'Version', '/about'),
    defineScreen('Delete account', '/delete-account', "This can't be undone.", '/delete-account'),
    defineScreen('Backup', '/backup', 'Save a backup', '/backup'),
    defineScreen('Restore', '/backup', 'In this backup', reopenBackup),
    defineScreen('Restored', '/backup', 'Backup restored', 'Restore'),
    defineScreen('Restore deletions sheet', '/backup', 'Delete here too?', 'Done', openConflictingBackup, 'Restore'),
  ],
  account: [
    defineScreen('Sign-out sheet', '/settings', 'Sign out?', '/settings', 'Sign out'),
    defineScreen('Sign in', '/sign-in', 'Forgot password?', 'Sign out now'),
    defineScreen('Forgot password', '/sign-in', 'Send link', fillField('E-mail', SAMPLE_USER.email), 'Forgot password?'),
    defineScreen('Reset link sent', '/sign-in', 'Return to sign-in', 'Send link'),
    defineScreen('Sign-in code', '/sign-in', 'Sign-in code', 'Return to sign-in', 'E-mail me a code instead', 'Send code'),
    defineScreen('Age gate', '/sign-up', 'Choose a year', '/sign-up'),
    defineScreen('Birth year sheet', '/sign-up', '1990', /^Year of birth/),
    defineScreen('Under age', '/sign-up', 'I made a mistake', selectOption(), 'Continue'),
    defineScreen('Sign up, with errors', '/sign-up', 'Activation code', 'I made a mistake', passAgeGate, 'Create account'),
    defineScreen('Onboarding', '/onboarding', 'Your exam', ...SIGN_UP_STEPS, 'Create account'),
    defineScreen('Home, empty', '/', /^No tastings yet/, 'Continue'),
    defineScreen('Archive, empty', '/archive', 'Nothing here yet', '/archive'),
    defineScreen('Analytics, empty', '/analytics', 'Start a tasting', '/analytics'),
    defineScreen('My mistakes, empty', '/mistakes', 'Choose a chapter', '/mistakes'),
    defineScreen('Plan, no date', '/plan', 'Set exam date', '/plan'),
    defineScreen('Exam room, empty', '/exams', /^Too early/, '/exams'),
    defineScreen('Result, waiting', '/tasting/[id]/result', 'Retry', '/', 'New tasting', fillReveal, setOffline(true), gradeWithConsent),
    defineScreen('Archive, waiting', '/archive', /^Open to retry/, 'Done', openTab('Archive')),
    defineScreen('Analytics, all zero', '/analytics', 'Accuracy by field', setOffline(false), openTab('Analytics')),
    ],
  faults: [
    defineScreen('Tasting, unsaved', '/tasting/[id]', 'Save again', '/', 'New tasting', failWrites, selectOption('clear')),
    defineScreen('Theory, loading', '/theory', 'Theory', withholdCourse),
    defineScreen('Home, session ended', '/', 'Your sign-in has ended', endSession),
    defineScreen('Erase sheet', '/', 'Erase for good', 'Erase my work'),
    defineScreen('Database error', '/', "Your work couldn't be opened", failDatabase),
  ],
} satisfies Record<string, ScreenEntry[]>;

/** Navigates as the browser's Forward button does, which is much faster than loading the app. */
export async function openPath(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function runSteps(page: Page, steps: Step[]) {
  for (const step of steps) {
    if (typeof step === 'function') await step(page);
    else if (typeof step === 'string' && step.startsWith('/')) await openPath(page, step);
    else await getButton(page, step).first().click();
  }
}

export async function openScreen(page: Page, { steps, text }: ScreenEntry) {
  await runSteps(page, steps);
  await getVisibleText(page, text).first().waitFor();
  // A sheet that is still fading in has the wrong colours. Spinners never end.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
}
