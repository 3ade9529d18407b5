export { CaptureScreen as default } from '../../../../features/tasting/capture-screen';
