import fc from 'fast-check';
import { gzipSync } from 'node:zlib';


import { updateCrc32 } from './crc32';

test('the checksum of any sequence of chunks equals the one in the gzip trailer', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 50 })), (chunks) => {
      const gzip = gzipSync(Buffer.concat(chunks));
      expect(chunks.reduce(updateCrc32, 0)).toBe(gzip.readUInt32LE(gzip.length - 8));
    }),
    { seed: 1 },
  );
});
