import type { ReadLabelResponse } from '@coach/core/api';
import { callGradingService, type GradingServices } from './call-service';

/** Never queued, because the photo is never stored. */
export function readLabel(
  services: GradingServices,
  userId: string,
  imageBase64: string,
): Promise<ReadLabelResponse> {
  return callGradingService(services, userId, (grading, signal) =>
    grading.readLabel({ imageBase64 }, signal),
  );
}
