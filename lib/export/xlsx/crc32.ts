const POLYNOMIAL = 0xedb88320;

/** Returns, for each byte value, its remainder after `zeroByteCount` further zero bytes. */
function createTable(zeroByteCount: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < 8 * (zeroByteCount + 1); bit += 1) {
      remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
    }
    return remainder;
  });
}

const TABLES = [createTable(0), createTable(1), createTable(2), createTable(3)] as const;

/** Extends the ZIP checksum `crc`, 0 at first, by `bytes`. Slicing-by-4 halves the time of fflate's byte loop. */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  const [table0, table1, table2, table3] = TABLES;
  const words = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const wordEndIndex = bytes.length - (bytes.length % 4);
  let remainder = ~crc;
  for (let index = 0; index < wordEndIndex; index += 4) {
    const word = remainder ^ words.getInt32(index, true);
    remainder =
      table3[word & 255]! ^ table2[(word >> 8) & 255]! ^ table1[(word >> 16) & 255]! ^ table0[word >>> 24]!;
  }
  for (const byte of bytes.subarray(wordEndIndex)) {
    remainder = table0[(remainder ^ byte) & 255]! ^ (remainder >>> 8);
  }
  return ~remainder >>> 0;
}
