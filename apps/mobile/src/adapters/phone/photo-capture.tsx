import { useEffect, useEffectEvent, useState } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import { catchError, from, of } from 'rxjs';
import type { CameraFailure, PhotoCaptureProps } from '../../services/camera';
import { Viewfinder } from './viewfinder';

/** Prompts for permission if needed. Resolves to why no photo can be taken, if that is so. */
async function prepareCamera(): Promise<CameraFailure | undefined> {
  if (!(await VisionCamera.requestCameraPermission())) return 'denied';
  const deviceFactory = await VisionCamera.createDeviceFactory();
  return deviceFactory.getDefaultCamera('back') ? undefined : 'unavailable';
}

export function PhotoCapture({ onResult }: PhotoCaptureProps) {
  const [isReady, setIsReady] = useState(false);
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    const subscription = from(prepareCamera())
      .pipe(catchError(() => of<CameraFailure>('unavailable')))
      .subscribe((failure) => {
        if (failure) reportResult({ status: 'failed', failure });
        else setIsReady(true);
      });
    return () => subscription.unsubscribe();
  }, []);

  return isReady ? <Viewfinder onResult={onResult} /> : null;
}
