import { router, useNavigation } from 'expo-router';
import { countRoutesAbove } from './stack-search';

/**
 * For a link that can close a cycle of screens: it returns to `href` if that is in the stack, and
 * pushes it otherwise. `router.navigate` would push a copy; `router.dismissTo` ignores parameters,
 * and replaces the current screen when it finds no match.
 */
export function useOpenScreen(): (href: string) => void {
  const navigation = useNavigation();
  return (href) => {
    // A second tap must not dismiss further screens.
    if (!navigation.isFocused()) return;
    const routeCount = countRoutesAbove(navigation.getState()?.routes ?? [], href);
    if (routeCount > 0) router.dismiss(routeCount);
    else router.navigate(href);
  };
}
