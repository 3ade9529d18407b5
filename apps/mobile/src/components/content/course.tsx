import { selectCourse, type Chapter, type ContentPack } from '@coach/core/content';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { retry } from 'rxjs';
import { observePack } from '../../jobs/content';
import { useServices } from '../../services/context';
import { useUser } from '../../services/use-session';

const RELOAD_DELAY_MS = 3000;

const CourseContext = createContext<ContentPack | undefined>(undefined);

/** Loads the course beside its children, so that no screen waits for it unless it needs it. */
export function CourseProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { level } = useUser();
  const [pack, setPack] = useState<ContentPack>();

  useEffect(() => {
    // A browser fetches the bundled pack as a separate file, which can fail.
    const subscription = observePack(services)
      .pipe(retry({ delay: RELOAD_DELAY_MS }))
      .subscribe(setPack);
    return () => subscription.unsubscribe();
  }, [services]);

  const course = useMemo(() => pack && selectCourse(pack, level), [pack, level]);
  return <CourseContext value={course}>{children}</CourseContext>;
}

/** The content of the student's level, or undefined while it loads. */
export function useCourse(): ContentPack | undefined {
  return use(CourseContext);
}

/** Undefined while the course loads, and for a chapter that is not in it. */
export function useChapter(chapterId: string | undefined): Chapter | undefined {
  return useCourse()?.chapters.find(({ id }) => id === chapterId);
}
