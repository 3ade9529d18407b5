interface StackRoute {
  /** The route's file, such as `chapter/[id]/index`. */
  name: string;
  params?: object;
}

function matchesHref({ name, params = {} }: StackRoute, href: string): boolean {
  const [path, query] = href.split('?');
  const valuesByKey = new Map<string, unknown>(Object.entries(params));
  const routePath = `/${name}`
    .replace(/\/index$/, '')
    .replace(/\[(\w+)\]/g, (_segment, key: string) => String(valuesByKey.get(key)));
  const queryEntries = [...new URLSearchParams(query)];
  return routePath === path && queryEntries.every(([key, value]) => valuesByKey.get(key) === value);
}

/** The number of `routes` above the last one that shows `href`; 0 if none shows it. */
export function countRoutesAbove(routes: readonly StackRoute[], href: string): number {
  return Math.max(
    0,
    [...routes].reverse().findIndex((route) => matchesHref(route, href)),
  );
}
