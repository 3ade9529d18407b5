import { AI_TIMEOUT_MS, ApiError, isRetryableAiError } from '@coach/core/api';
import type { BackendServices } from '../../services/context';
import type { GradingService } from '../../services/grading';

export type GradingServices = Pick<BackendServices, 'auth' | 'grading'>;

export type ServiceCall<Reply> = (grading: GradingService, signal: AbortSignal) => Promise<Reply>;

/** Fetching the profile is a small request, so it tells a stalled connection from a slow model. */
async function isServerReachable(auth: GradingServices['auth']): Promise<boolean> {
  try {
    await auth.pullProfile();
    return true;
  } catch (error) {
    return !(error instanceof ApiError && error.code === 'service_unavailable');
  }
}

async function attemptCall<Reply>(
  { auth, grading }: GradingServices,
  userId: string,
  callService: ServiceCall<Reply>,
): Promise<Reply> {
  const session = auth.getSession();
  if (session?.user.id !== userId || session.isExpired) throw new ApiError('session_ended');
  if (!session.user.aiConsent) throw new ApiError('consent_required');

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), AI_TIMEOUT_MS);
  try {
    return await callService(grading, controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    const code = (await isServerReachable(auth)) ? 'model_timeout' : 'service_unavailable';
    throw new ApiError(code, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * The only way to the grading service. Each attempt first checks that `userId` is signed in and
 * consents; a timeout or invalid output is retried once.
 */
export async function callGradingService<Reply>(
  services: GradingServices,
  userId: string,
  callService: ServiceCall<Reply>,
): Promise<Reply> {
  try {
    return await attemptCall(services, userId, callService);
  } catch (error) {
    if (!(error instanceof ApiError && isRetryableAiError(error.code))) throw error;
    return attemptCall(services, userId, callService);
  }
}
