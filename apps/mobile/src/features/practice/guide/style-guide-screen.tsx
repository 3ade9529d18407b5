import { Screen } from '../../../ui/screen';
import { StyleBrowser } from './style-browser';

export function StyleGuideScreen() {
  return (
    <Screen title="Style guide" isScrollable={false}>
      <StyleBrowser />
    </Screen>
  );
}
