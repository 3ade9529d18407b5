import { resumeGrading } from '@coach/core/tasting';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTastingUpdate } from './use-tasting-update';

/** A run of edits ends on Result, which queues the tasting that they paused. */
export function useResumeGrading(id: string, isGradingPaused = false) {
  const updateTasting = useTastingUpdate(id);
  useFocusEffect(
    useCallback(() => {
      if (isGradingPaused) updateTasting(resumeGrading);
    }, [isGradingPaused, updateTasting]),
  );
}
