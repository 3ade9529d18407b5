import type { Chapter, ContentPack } from '@coach/core/content';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useCourse } from '../../components/content/course';
import { LoadingScreen } from '../../ui/screen';
import { MissingContentScreen } from './missing-content-screen';

export interface ChapterProps {
  chapter: Chapter;
  course: ContentPack;
}

/** Renders `component` for the chapter that the route's `id` names. */
export function ChapterRoute({ component: Component }: { component: ComponentType<ChapterProps> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useCourse();
  if (!course) return <LoadingScreen title="Theory" />;
  const chapter = course.chapters.find((candidate) => candidate.id === id);
  if (!chapter) return <MissingContentScreen noun="chapter" />;
  return <Component key={id} chapter={chapter} course={course} />;
}
