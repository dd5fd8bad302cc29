export const CHUNK_BYTES = 32 * 1024;

/** Returns consecutive views of `content`, without copying it. */
export function splitChunks(content: Buffer): Buffer[] {
  return Array.from({ length: Math.ceil(content.length / CHUNK_BYTES) }, (_, index) =>
    content.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}
