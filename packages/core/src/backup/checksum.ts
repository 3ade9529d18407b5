const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Adds the 32-bit FNV-1a hash of `json` to `checksum`, so the order of the parts does not matter.
 * It detects accidental damage, not tampering.
 */
export function addToChecksum(checksum: number, json: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < json.length; index += 1) {
    hash = Math.imul(hash ^ json.charCodeAt(index), FNV_PRIME);
  }
  return (checksum + hash) >>> 0;
}
