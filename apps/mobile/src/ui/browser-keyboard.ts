// What a hardware keyboard needs and react-native-web leaves out. A phone provides it by itself.
import { useEffect } from 'react';
import { Platform, type ViewProps } from 'react-native';

const IS_BROWSER = Platform.OS === 'web';
const OPTION_SELECTOR = '[role=radio], [role=tab]';
const ARROW_OFFSETS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** A scroll view that holds no control can be scrolled by keyboard only if it takes focus. */
export const SCROLL_FOCUS_PROPS: ViewProps = IS_BROWSER
  ? { tabIndex: 0, style: { outlineOffset: -2 } }
  : {};

/** Does not select it, because selecting a quiz answer is final. */
function focusAdjacentOption(option: HTMLElement, offset: number) {
  const group = option.closest('[role=radiogroup], [role=tablist]');
  const options = Array.from(group?.querySelectorAll<HTMLElement>(OPTION_SELECTOR) ?? []);
  options.at((options.indexOf(option) + offset) % options.length)?.focus();
}

function handleKeyDown(event: KeyboardEvent) {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || event.altKey || event.ctrlKey || event.metaKey) return;
  const offset = ARROW_OFFSETS[key];
  if (key === ' ' && target.matches(`${OPTION_SELECTOR}, [role=checkbox]`)) {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (offset && target.matches(OPTION_SELECTOR)) {
    event.preventDefault();
    focusAdjacentOption(target, offset);
  }
}

/** Makes Space press any radio, checkbox or tab, and the arrow keys move within a group. */
export function useSelectionKeys() {
  useEffect(() => {
    if (!IS_BROWSER) return;
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);
}
