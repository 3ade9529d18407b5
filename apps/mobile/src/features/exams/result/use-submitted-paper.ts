import type { MockPaper } from '@coach/core/exams';
import { useLocalSearchParams } from 'expo-router';
import { mockPapers } from '../../../store/mock-papers';
import { useLiveQuery } from '../../../store/use-live-query';

/** The route's paper. Null for one that still runs too, so that no link can show its answers. */
export function useSubmittedPaper(): MockPaper | null | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const paper = useLiveQuery(mockPapers.observeById, id);
  return paper && paper.endedAt === undefined ? null : paper;
}
