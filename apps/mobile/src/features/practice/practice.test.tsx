import { buildPracticeRound } from '@coach/core/practice/test';
import { createNote } from '@coach/core/tasting';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressGuardedButton,
  renderApp,
  selectOption,
  speakPhrase,
  typeText,
} from '../../../test/render-app';
import { practiceRounds } from '../../store/practice-rounds';
import { DOUBLE_TAP_MS } from '../../ui/double-tap-guard';

const NAMING_ITEM = { ...buildPracticeRound().items[0], sectionIndex: 0, answerId: undefined };

function renderRound(overrides) {
  const round = buildPracticeRound({ itemIndex: 0, ...overrides });
  return renderApp(`/drill/${round.id}`, { records: [[practiceRounds, [round]]] });
}

describe('drills', () => {
  test('Name the wine keeps the nose back until it is asked for', async () => {
    await renderRound({ items: [NAMING_ITEM] });
    expect(screen.queryByText(/oyster shell/)).toBeNull();
    await pressGuardedButton('Show the nose');
    expect(screen.getByText(/oyster shell/)).toBeOnTheScreen();
  });

  test('an answer that cannot be saved stays on screen, with an error', async () => {
    const { databases } = await renderRound({ items: [NAMING_ITEM] });
    databases.disk.isFull = true;
    await advanceTime(DOUBLE_TAP_MS);
    await selectOption('Chablis');
    expect(screen.getByText('Right: 5 of 5 points')).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /aren't saved yet/ })).toBeOnTheScreen();
  });

  test('an unfinished round resumes where it was left', async () => {
    await renderApp('/practice');
    await pressButton(/^Name the wine/);
    await pressGuardedButton('Show the nose');
    await pressButton('Back');
    await pressButton(/Unfinished/);
    expect(await screen.findByRole('button', { name: 'Show the palate' })).toBeOnTheScreen();
  });

  test('Call the structure marks spoken calls', async () => {
    await renderRound({
      kind: 'structure',
      items: [{ styleId: 'chablis', note: createNote('L3') }],
    });
    await pressButton('Start listening');
    await speakPhrase('dry with high acidity');
    await pressGuardedButton('Check');
    expect(screen.getByText('4 of 16 points')).toBeOnTheScreen();
  });
});

describe('the style guide', () => {
  test('a search leads to a style and its ranges', async () => {
    await renderApp('/styles');
    await typeText('Search styles', 'barolo');
    await pressButton(/^Barolo/);
    expect(screen.getByLabelText(/^Tannin: .*typically high$/)).toBeOnTheScreen();
  });

  test('a comparison asks for a style that its link does not name', async () => {
    await renderApp('/styles/compare?first=chablis&second=unknown');
    await typeText('Search styles', 'muscadet');
    await pressButton(/^Muscadet/);
    expect(screen.getByText(/^Muscadet is lighter/)).toBeOnTheScreen();
  });
});
