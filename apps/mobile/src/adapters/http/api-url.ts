import { z } from 'zod';

const LOOPBACK_HOST_PATTERN = /^(([\w-]+\.)*localhost|127(\.\d+){3}|\[::1\])$/;

const apiUrlSchema = z.union([
  z.url({ protocol: /^https$/ }),
  z.url({ protocol: /^http$/, hostname: LOOPBACK_HOST_PATTERN }),
]);

/** Returns the server's address without a trailing slash. Throws unless it is HTTPS or loopback. */
export function parseApiUrl(setting: unknown): string {
  const result = apiUrlSchema.safeParse(setting);
  if (!result.success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS address, or HTTP on loopback; got "${String(setting)}"`,
    );
  }
  return result.data.replace(/\/+$/, '');
}
