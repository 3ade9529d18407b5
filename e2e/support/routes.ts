import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PRODUCTION_APP_DIRECTORY } from '../../scripts/expo';

export const NOT_FOUND_ROUTE = '/+not-found';

/** The routes of the files under `directory` of src/app, such as `/tasting/[id]`. */
export function listRoutes(directory = ''): string[] {
  return readdirSync(path.join(PRODUCTION_APP_DIRECTORY, 'src/app', directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => {
      const segments = filePath.replace(/\.tsx$/, '').split(path.sep);
      return `/${segments.filter((name) => name !== 'index' && !name.startsWith('(')).join('/')}`;
    });
}

export function replaceRouteParameters(route: string, value: string): string {
  return route.replaceAll(/\[\w+\]/g, value);
}
