import { randomUUID } from 'node:crypto';
import type {
  GradeTastingRequest,
  LabelFields,
  MarkWrittenRequest,
  SignUpRequest,
} from '@coach/core/api';
import type { ContentPack } from '@coach/core/content';
import type { WineReveal } from '@coach/core/wine';
import type { CompleteAnswerKey } from '../src/grading/examiner';

export const PASSWORD = 'correct horse battery';

export function createSignUpRequest(
  activationCode: string,
  overrides?: Partial<SignUpRequest>,
): SignUpRequest {
  const email = `student-${randomUUID()}@example.com`;
  return {
    activationCode,
    email,
    displayName: 'Student',
    password: PASSWORD,
    birthYear: 1990,
    ...overrides,
  };
}

/** Each call names a new producer, so its answer key is not yet cached. */
export function createTastingRequest(wine?: Partial<WineReveal>): GradeTastingRequest {
  return {
    level: 'L3',
    grid: { acidity: 'medium', body: 'light', grapeGuess: 'Furmint' },
    wine: {
      grapes: ['Riesling'],
      country: 'Germany',
      region: 'Mosel',
      vintage: 2021,
      producer: randomUUID(),
      source: 'typed',
      ...wine,
    },
  };
}

export const ANSWER_KEY: CompleteAnswerKey = {
  wineType: 'white',
  clarity: 'clear',
  colourIntensity: 'pale',
  colour: 'lemon',
  noseIntensity: 'medium+',
  aromaNotes: ['lime', 'green apple'],
  development: 'youthful',
  sweetness: 'off-dry',
  acidity: 'high',
  tannin: 'low',
  alcohol: 'low',
  body: 'light',
  flavourIntensity: 'medium+',
  finish: 'medium+',
  quality: 'very good',
  readiness: 'can age',
};

export const FOCUS_POINTS = ['First point.', 'Second point.', 'Third point.'];

export const LABEL_FIELDS: LabelFields = {
  grapes: [],
  suggestedGrapes: ['Chardonnay'],
  country: 'France',
  region: 'Chablis',
  vintage: 2020,
  producer: null,
  name: null,
  abv: 12.5,
  type: 'white',
  colour: null,
};

export const WRITTEN_REQUEST: MarkWrittenRequest = {
  prompt: 'Explain why Mosel Riesling tastes as it does.',
  points: [
    { text: 'The cool climate slows ripening, so acidity stays high.', marks: 5 },
    { text: 'Steep slopes catch more sunlight, so flavours develop.', marks: 3 },
    { text: 'Stopping fermentation early leaves sugar and low alcohol.', marks: 2 },
  ],
  modelAnswer:
    'The cool climate slows ripening and keeps acidity high. Steep slopes catch enough sunlight for ' +
    'flavours to develop. Fermentation is often stopped early, leaving sugar and low alcohol.',
  answer: 'It is a cool region, so ripening is slow and the acidity stays high.',
};

export function createPack(version: number): ContentPack {
  const chapter = {
    id: 'loire',
    title: 'Loire',
    order: 1,
    summary: 'Rosé and more.',
    markdown: '## Essentials',
  };
  return {
    version,
    chapters: [{ ...chapter, part: 'Regions', level: 'L2' }],
    facts: [],
    cards: [],
    mcqs: [],
    writtenQs: [],
  };
}
