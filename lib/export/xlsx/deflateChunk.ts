/**
 * A DEFLATE (RFC 1951) encoder for an interpreter without a JIT. fflate's encoder hashes every input
 * byte, which takes most of an export's time. This one skips the bytes inside a match, tries one
 * candidate per position and uses the fixed Huffman codes, for output that is about a quarter larger.
 */

const MAX_DISTANCE = 32_768;
/** The format allows 258, which has an irregular code. */
const MAX_MATCH_LENGTH = 257;
const WORD_SIZE = 4;
/** The hash covers the word at a position and the word at this offset, which favours long matches. */
const SECOND_WORD_OFFSET = 12;
const HASH_BIT_COUNT = 14;
const HASH_MULTIPLIER = 0x1e35a7bd;
const FIXED_BLOCK_HEADER = 0b010;
const END_OF_BLOCK_SYMBOL = 256;

interface HuffmanCode {
  bits: number;
  bitCount: number;
}

/** Huffman codes are written most significant bit first, unlike every other value. */
function createCode(value: number, bitCount: number): HuffmanCode {
  let bits = 0;
  for (let index = 0; index < bitCount; index += 1) bits = (bits << 1) | ((value >> index) & 1);
  return { bits, bitCount };
}

/** The fixed codes of section 3.2.6. */
const SYMBOL_CODES = Array.from({ length: 288 }, (_, symbol) => {
  if (symbol < 144) return createCode(0b0011_0000 + symbol, 8);
  if (symbol < 256) return createCode(0b1_1001_0000 + symbol - 144, 9);
  if (symbol < 280) return createCode(symbol - 256, 7);
  return createCode(0b1100_0000 + symbol - 280, 8);
});
const DISTANCE_CODES = Array.from({ length: 30 }, (_, symbol) => createCode(symbol, 5));

/** Returns the bytes of whole blocks, so the results for consecutive chunks concatenate into one stream. */
export function deflateChunk(input: Uint8Array, isFinal: boolean): Uint8Array<ArrayBuffer> {
  // No symbol takes more than 9 bits per input byte; the block headers take at most 7 bytes.
  const output = new Uint8Array(Math.ceil((input.length * 9) / 8) + 7);
  let outputLength = 0;
  let pendingBits = 0;
  let pendingBitCount = 0;

  function writeBits(bits: number, bitCount: number): void {
    let buffer = pendingBits | (bits << pendingBitCount);
    let bufferedBitCount = pendingBitCount + bitCount;
    for (; bufferedBitCount >= 8; bufferedBitCount -= 8) {
      output[outputLength++] = buffer;
      buffer >>= 8;
    }
    pendingBits = buffer;
    pendingBitCount = bufferedBitCount;
  }

  /** Writes `code`, then the lowest `extraBitCount` bits of `value`. */
  function writeCode({ bits, bitCount }: HuffmanCode, value: number, extraBitCount: number): void {
    writeBits(bits | ((value & ((1 << extraBitCount) - 1)) << bitCount), bitCount + extraBitCount);
  }

  /** Section 3.2.5: each additional extra bit is shared by four length symbols or two distance symbols. */
  function writeMatch(length: number, distance: number): void {
    const lengthValue = length - 3;
    const lengthBitCount = lengthValue < 8 ? 0 : 29 - Math.clz32(lengthValue);
    const lengthSymbol = 257 + 4 * lengthBitCount + (lengthValue >> lengthBitCount);
    writeCode(SYMBOL_CODES[lengthSymbol]!, lengthValue, lengthBitCount);

    const distanceValue = distance - 1;
    const distanceBitCount = distanceValue < 4 ? 0 : 30 - Math.clz32(distanceValue);
    const distanceSymbol = 2 * distanceBitCount + (distanceValue >> distanceBitCount);
    writeCode(DISTANCE_CODES[distanceSymbol]!, distanceValue, distanceBitCount);
  }

  const words = new DataView(input.buffer, input.byteOffset, input.length);
  const lastIndexByHash = new Int32Array(1 << HASH_BIT_COUNT).fill(-MAX_DISTANCE - 1);
  // A match may only start where the longest one fits, so the loops below need no bounds checks.
  const matchEndIndex = input.length - MAX_MATCH_LENGTH;

  writeBits(FIXED_BLOCK_HEADER, 3);
  for (let index = 0; index < input.length;) {
    if (index < matchEndIndex) {
      const word = words.getInt32(index);
      const key = word ^ (words.getInt32(index + SECOND_WORD_OFFSET) << 1);
      const hash = Math.imul(key, HASH_MULTIPLIER) >>> (32 - HASH_BIT_COUNT);
      const source = lastIndexByHash[hash]!;
      lastIndexByHash[hash] = index;

      if (index - source <= MAX_DISTANCE && words.getInt32(source) === word) {
        let length = WORD_SIZE;
        while (
          length + WORD_SIZE <= MAX_MATCH_LENGTH &&
          words.getInt32(source + length) === words.getInt32(index + length)
        ) {
          length += WORD_SIZE;
        }
        while (length < MAX_MATCH_LENGTH && input[source + length] === input[index + length]) length += 1;
        writeMatch(length, index - source);
        index += length;
        continue;
      }
    }
    const { bits, bitCount } = SYMBOL_CODES[input[index]!]!;
    writeBits(bits, bitCount);
    index += 1;
  }
  writeCode(SYMBOL_CODES[END_OF_BLOCK_SYMBOL]!, 0, 0);

  // An empty stored block (section 3.2.4) ends the output on a byte boundary.
  writeBits(isFinal ? 1 : 0, 3);
  writeBits(0, (8 - pendingBitCount) % 8);
  writeBits(0x0000, 16);
  writeBits(0xffff, 16);
  return output.slice(0, outputLength);
}
