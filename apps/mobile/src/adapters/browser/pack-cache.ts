import type { PackCache } from '../../services/content';

const CACHE_NAME = 'content';
const PACK_PATH = '/content-pack.json';

/** Uses the Cache API, because a pack is too large for localStorage's quota. */
export const browserPackCache: PackCache = {
  async readPack() {
    const response = await caches.match(PACK_PATH, { cacheName: CACHE_NAME });
    return response ? response.text() : null;
  },
  async writePack(json) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(PACK_PATH, new Response(json));
  },
};
