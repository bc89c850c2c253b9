import { CodecError } from '../codec-error.ts';

const PROBABILITY_BITS = 11;
const PROBABILITY_SCALE = 1 << PROBABILITY_BITS;
const ADAPTATION_SHIFT = 5;
const MIN_RANGE = 1 << 24;
const INITIAL_BYTE_COUNT = 5;

/** Each element is the adaptive probability, out of 2,048, that a bit is 0. */
export function createProbabilities(count: number): Uint16Array {
  return new Uint16Array(count).fill(PROBABILITY_SCALE / 2);
}

/** The arithmetic decoder of LZMA, over one compressed chunk. */
export class RangeDecoder {
  private readonly input: Uint8Array;
  private inputOffset = INITIAL_BYTE_COUNT;
  private range = 0xffffffff;
  private code: number;

  constructor(input: Uint8Array) {
    if (input.length < INITIAL_BYTE_COUNT || input[0] !== 0) {
      throw new CodecError('LZMA chunk has an invalid range coder header');
    }
    this.input = input;
    this.code = new DataView(input.buffer, input.byteOffset).getUint32(1);
  }

  /** A valid chunk ends exactly at its last byte, with no remainder. */
  isFinished(): boolean {
    return this.inputOffset === this.input.length && this.code === 0;
  }

  decodeBit(probabilities: Uint16Array, index: number): number {
    const probability = probabilities[index] ?? 0;
    const bound = (this.range >>> PROBABILITY_BITS) * probability;
    const bit = this.code < bound ? 0 : 1;
    if (bit === 0) {
      this.range = bound;
      probabilities[index] = probability + ((PROBABILITY_SCALE - probability) >> ADAPTATION_SHIFT);
    } else {
      this.range -= bound;
      this.code -= bound;
      probabilities[index] = probability - (probability >> ADAPTATION_SHIFT);
    }
    if (this.range < MIN_RANGE) {
      this.shiftInByte();
    }
    return bit;
  }

  /** Decodes a symbol, most significant bit first, with the bit tree at `treeOffset`. */
  decodeSymbol(probabilities: Uint16Array, treeOffset: number, bitCount: number): number {
    const symbolCount = 1 << bitCount;
    let node = 1;
    while (node < symbolCount) {
      node = (node << 1) | this.decodeBit(probabilities, treeOffset + node);
    }
    return node - symbolCount;
  }

  /** Like `decodeSymbol`, least significant bit first. */
  decodeReversedSymbol(probabilities: Uint16Array, treeOffset: number, bitCount: number): number {
    let node = 1;
    let symbol = 0;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex += 1) {
      const bit = this.decodeBit(probabilities, treeOffset + node);
      node = (node << 1) | bit;
      symbol |= bit << bitIndex;
    }
    return symbol;
  }

  /** Decodes bits whose probability is fixed at one half. */
  decodeDirectBits(bitCount: number): number {
    let value = 0;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex += 1) {
      this.range >>>= 1;
      value <<= 1;
      if (this.code >= this.range) {
        this.code -= this.range;
        value |= 1;
      }
      if (this.range < MIN_RANGE) {
        this.shiftInByte();
      }
    }
    return value;
  }

  private shiftInByte(): void {
    this.range = (this.range << 8) >>> 0;
    this.code = ((this.code << 8) | (this.input[this.inputOffset] ?? 0)) >>> 0;
    this.inputOffset += 1;
  }
}
