import type { NextStep } from '@coach/core/exams';
import { formatCount } from '@coach/core/text';

export function describeNextStep(step: NextStep): { label: string; path: string } {
  switch (step.kind) {
    case 'resumeMock':
      return { label: 'Resume your mock', path: `/exams/${step.paperId}` };
    case 'markMock':
      return { label: 'Mark your mock', path: `/exams/${step.paperId}` };
    case 'sitMock':
      return { label: 'Sit a mock', path: '/exams' };
    case 'read':
      return { label: `Read “${step.chapter.title}”`, path: `/chapter/${step.chapter.id}` };
    case 'cards':
      return { label: `Review ${formatCount(step.cardCount, 'card')}`, path: '/cards' };
    case 'checkReadiness':
      return { label: 'See how ready you are', path: '/exams' };
  }
}
