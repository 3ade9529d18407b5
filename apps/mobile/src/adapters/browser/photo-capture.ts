import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent } from 'react';
import { catchError, from, of } from 'rxjs';
import type { CaptureResult, PhotoCaptureProps } from '../../services/camera';
import { shrinkPhoto } from '../shrink-photo';

const INVALID_IMAGE: CaptureResult = { status: 'failed', failure: 'invalidImage' };

async function pickPhoto(): Promise<CaptureResult> {
  const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!photo) return { status: 'cancelled' };
  return shrinkPhoto(photo.uri, (uri) => URL.revokeObjectURL(uri));
}

/** Opens the browser's file picker, which on a phone also offers the camera. */
export function PhotoCapture({ onResult }: PhotoCaptureProps) {
  const reportResult = useEffectEvent(onResult);
  useEffect(() => {
    const subscription = from(pickPhoto())
      .pipe(catchError(() => of(INVALID_IMAGE)))
      .subscribe((result) => reportResult(result));
    return () => subscription.unsubscribe();
  }, []);
  return null;
}
