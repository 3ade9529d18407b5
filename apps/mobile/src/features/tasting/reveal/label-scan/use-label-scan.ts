import { ApiError, type ApiErrorCode, type ReadLabelResponse } from '@coach/core/api';
import { useEffect, useRef, useState } from 'react';
import { from, type Subscription } from 'rxjs';
import { readLabel } from '../../../../jobs/grading/read-label';
import type { CameraFailure, CaptureResult } from '../../../../services/camera';
import { useServices } from '../../../../services/context';
import { useUser } from '../../../../services/use-session';

export type ScanFailure = CameraFailure | ApiErrorCode;

type ScanState =
  | { status: 'idle' | 'askingConsent' | 'capturing' | 'reading' }
  | { status: 'read'; label: ReadLabelResponse }
  | { status: 'failed'; failure: ScanFailure };

/** Consent, then a photo, then its reading. A reply that arrives after a cancellation is dropped. */
export function useLabelScan(onRead: (label: ReadLabelResponse) => void) {
  const services = useServices();
  const { id: userId, aiConsent } = useUser();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  const request = useRef<Subscription>(undefined);

  useEffect(() => () => request.current?.unsubscribe(), []);

  function readPhoto(jpegBase64: string) {
    setState({ status: 'reading' });
    request.current = from(readLabel(services, userId, jpegBase64)).subscribe({
      next(label) {
        onRead(label);
        setState({ status: 'read', label });
      },
      error(error: unknown) {
        const failure = error instanceof ApiError ? error.code : 'internal_error';
        setState({ status: 'failed', failure });
      },
    });
  }

  function cancelScan() {
    request.current?.unsubscribe();
    setState({ status: 'idle' });
  }

  function handleCaptureResult(result: CaptureResult) {
    if (result.status === 'captured') readPhoto(result.jpegBase64);
    else if (result.status === 'failed') setState(result);
    else cancelScan();
  }

  return {
    state,
    startScan: () => setState({ status: aiConsent ? 'capturing' : 'askingConsent' }),
    openCamera: () => setState({ status: 'capturing' }),
    cancelScan,
    handleCaptureResult,
  };
}
