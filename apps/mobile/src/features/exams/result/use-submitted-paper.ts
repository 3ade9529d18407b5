import type { MockPaper } from '@coach/core/exams';
import { useLocalSearchParams } from 'expo-router';
import { useLiveQuery } from '../../../store/context';
import { mockPapers } from '../../../store/mock-papers';

/** The route's paper. Null for one that still runs too, so that no link can show its answers. */
export function useSubmittedPaper(): MockPaper | null | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const paper = useLiveQuery(mockPapers.observeById, id);
  return paper && paper.endedAt === undefined ? null : paper;
}
