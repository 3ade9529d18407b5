import { ApiError, type ApiRequest } from '@coach/core/api';
import type { BackendServices } from '../../services/context';
import type { GradingService } from '../../services/grading';
import { createSessionClient, type SessionDevice } from '../session/session-client';
import type { ApiClient } from './api-client';

export function createBackendServices(callApi: ApiClient, device: SessionDevice): BackendServices {
  const { auth, sendAuthorised } = createSessionClient(callApi, device);

  function getUserId(): string {
    const session = auth.getSession();
    if (!session) throw new ApiError('session_ended');
    return session.user.id;
  }

  async function callAiRoute<Name extends keyof GradingService>(
    name: Name,
    request: ApiRequest<Name>,
    signal: AbortSignal,
  ) {
    const userId = getUserId();
    // The server checks consent too, so it must hear of a change first.
    await auth.pushProfileChanges();
    try {
      return await sendAuthorised(userId, (accessToken) => {
        // Consent may have been revoked during that push or a token refresh.
        if (!auth.getSession()?.user.aiConsent) throw new ApiError('consent_required');
        return callApi(name, request, { accessToken, signal });
      });
    } catch (error) {
      // If another phone revoked consent, this one must ask again before the next request.
      if (error instanceof ApiError && error.code === 'consent_required') {
        await auth.pullProfile().catch(() => undefined);
      }
      throw error;
    }
  }

  return {
    auth,
    content: {
      downloadPack: (afterVersion) =>
        callApi('getContentPack', undefined, { query: { afterVersion: String(afterVersion) } }),
    },
    flags: {
      async sendFlag(flag) {
        await sendAuthorised(getUserId(), (accessToken) =>
          callApi('sendFlag', flag, { accessToken }),
        );
      },
    },
    grading: {
      gradeTasting: (request, signal) => callAiRoute('gradeTasting', request, signal),
      readLabel: (request, signal) => callAiRoute('readLabel', request, signal),
      markWritten: (request, signal) => callAiRoute('markWritten', request, signal),
    },
  };
}
