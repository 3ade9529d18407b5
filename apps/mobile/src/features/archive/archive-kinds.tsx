import { listWineNames } from '@coach/core/archive';
import { getPaperTitle } from '@coach/core/exams';
import { DRILL_TITLES } from '@coach/core/practice';
import { AttemptRow } from '../../components/records/attempt-row';
import { FlightRow, getFlightTitle } from '../../components/records/flight-row';
import { MockPaperRow } from '../../components/records/mock-paper-row';
import { PracticeRoundRow } from '../../components/records/practice-round-row';
import { getTastingTitle, TastingRow } from '../../components/records/tasting-row';
import { attempts } from '../../store/attempts';
import { flights } from '../../store/flights';
import { mockPapers } from '../../store/mock-papers';
import { practiceRounds } from '../../store/practice-rounds';
import { tastings } from '../../store/tastings';
import { createArchiveSource } from './archive-source';

/** One entry for each kind of item, in the order of the filters. */
export const ARCHIVE_SOURCES = [
  createArchiveSource({
    filterLabel: 'Tastings',
    repository: tastings,
    getTitle: getTastingTitle,
    listKeywords: ({ wine }) => (wine ? listWineNames(wine) : []),
    renderRow: (tasting) => <TastingRow tasting={tasting} />,
  }),
  createArchiveSource({
    filterLabel: 'Quizzes',
    repository: attempts,
    getTitle: ({ title }) => title,
    renderRow: (attempt) => <AttemptRow attempt={attempt} />,
  }),
  createArchiveSource({
    filterLabel: 'Mocks',
    repository: mockPapers,
    getTitle: getPaperTitle,
    renderRow: (paper) => <MockPaperRow paper={paper} />,
  }),
  createArchiveSource({
    filterLabel: 'Flights',
    repository: flights,
    getTitle: getFlightTitle,
    renderRow: (flight) => <FlightRow flight={flight} />,
  }),
  createArchiveSource({
    filterLabel: 'Practice',
    repository: practiceRounds,
    getTitle: ({ kind }) => DRILL_TITLES[kind],
    renderRow: (round) => <PracticeRoundRow round={round} />,
  }),
];
