import { createCardItem, createOwnCard } from '@coach/core/study';
import { buildGoal } from '@coach/core/study/daily/test';
import { buildQuizAttempt, VOUVRAY_QUESTION } from '@coach/core/study/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { packCache } from '../../../test/pack-cache';
import {
  pressButton,
  pressElement,
  pressGuardedButton,
  renderApp,
  typeText,
} from '../../../test/render-app';
import { getNow } from '../../services/clock';
import { attempts } from '../../store/attempts';
import { dailyGoals } from '../../store/daily-goals';
import { ownCards } from '../../store/own-cards';
import { SAVE_ERROR_MESSAGE } from '../../ui/toast';

const CARD = createOwnCard(
  { id: 'card-1', userId: 'sample', front: 'Côte-Rôtie', back: 'Syrah' },
  getNow(),
);
const records = [[ownCards, [CARD]]];

async function typeCard(front, back) {
  await typeText('Front', front);
  fireEvent.changeText(screen.getByPlaceholderText('Its answer'), back);
}

describe('writing cards', () => {
  test('a new card is listed', async () => {
    await renderApp('/my-cards');
    await pressButton('Add a card');
    await typeCard('Fino', 'Dry');
    await pressButton('Save card');
    expect(await screen.findByRole('button', { name: /Fino/ })).toBeOnTheScreen();
  });

  test('a failed save keeps what was typed', async () => {
    const { databases } = await renderApp('/my-cards/new');
    await typeCard('Fino', 'Dry');
    databases.disk.isFull = true;
    await pressButton('Save card');
    expect(await screen.findByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Front')).toHaveDisplayValue('Fino');
  });

  test('Back asks before it discards an edit', async () => {
    await renderApp('/my-cards', { records });
    await pressButton(/Côte-Rôtie/);
    await typeText('Front', 'Cornas');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByRole('button', { name: /Côte-Rôtie/ })).toBeOnTheScreen();
  });

  test('an edit shows in the list', async () => {
    await renderApp('/my-cards/card-1', { records });
    await typeText('Front', 'Cornas');
    await pressButton('Save card');
    expect(await screen.findByRole('button', { name: /Cornas/ })).toBeOnTheScreen();
  });

  test('Undo brings back a deleted card', async () => {
    await renderApp('/my-cards/card-1', { records });
    await pressButton('Delete card');
    expect(await screen.findByText('No cards of your own yet')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await screen.findByText('Côte-Rôtie')).toBeOnTheScreen();
  });

  test('a double tap on a missed question makes one card', async () => {
    const attempt = {
      ...buildQuizAttempt(),
      items: [{ question: VOUVRAY_QUESTION, answer: null }],
    };
    await renderApp(`/attempt/${attempt.id}`, { packCache, records: [[attempts, [attempt]]] });
    const button = await screen.findByRole('button', { name: 'Make a card' });
    fireEvent.press(button);
    await pressElement(button);
    expect(await screen.findByText('In My cards')).toBeOnTheScreen();
    act(() => router.navigate('/my-cards'));
    expect(await screen.findByText('1 card')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  test('a pasted deck is added without the cards that the student has', async () => {
    await renderApp('/my-cards/import', { records });
    await typeText('Or paste your cards', 'Fino\tDry\nCôte-Rôtie\tSyrah');
    await pressButton('Preview');
    expect(await screen.findByText('Duplicates (1)')).toBeOnTheScreen();
    await pressGuardedButton('Add 1 card');
    expect(await screen.findByText('2 cards')).toBeOnTheScreen();
  });

  test("the system's Back returns from the preview to the pasted text", async () => {
    await renderApp('/my-cards/import');
    await typeText('Or paste your cards', 'Fino,Dry');
    await pressButton('Preview');
    await screen.findByText('New (1)');
    act(() => router.back());
    expect(await screen.findByDisplayValue('Fino,Dry')).toBeOnTheScreen();
  });

  test("the import's toast does not follow the student to another screen", async () => {
    const { files } = await renderApp('/my-cards/import', { records });
    files.fileToPick = { text: 'Fino,Dry\nPort,Sweet' };
    await pressButton('Choose a file');
    await pressGuardedButton('Add 2 cards');
    await screen.findByText('3 cards');
    expect(screen.getByText('Added 2 cards')).toBeOnTheScreen();
    await pressButton(/^Fino/);
    await screen.findByText('Save card');
    expect(screen.queryByText('Added 2 cards')).toBeNull();
  });

  test('Undo removes the imported cards, and no others', async () => {
    const { files } = await renderApp('/my-cards/import', { records });
    files.fileToPick = { text: 'Fino,Dry\nPort,Sweet' };
    await pressButton('Choose a file');
    await pressGuardedButton('Add 2 cards');
    await screen.findByText('3 cards');
    await pressButton('Undo');
    expect(await screen.findByText('1 card')).toBeOnTheScreen();
  });

  test('a 200 MB file is refused with the limit', async () => {
    const { files } = await renderApp('/my-cards/import');
    files.fileToPick = { text: '', sizeBytes: 200_000_000 };
    await pressButton('Choose a file');
    expect(await screen.findByText(/limit of 5 MB/)).toBeOnTheScreen();
  });
});

describe('the daily goal', () => {
  test('an own card is drawn, and cannot be flagged', async () => {
    await renderApp('/daily?step=cards', { packCache, records });
    expect(await screen.findByText('Côte-Rôtie')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Flag/ })).toBeNull();
  });

  test('a card that was deleted after the draw is replaced', async () => {
    const goal = buildGoal(getNow());
    goal.cards.items[0] = createCardItem(CARD, 'review-1');
    await renderApp('/daily?step=cards', { packCache, records: [[dailyGoals, [goal]]] });
    expect(
      await screen.findByRole('button', { name: 'Flag this card as wrong' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Côte-Rôtie')).toBeNull();
  });
});
