import { CodecError } from '../codec-error.ts';
import type { Dictionary } from './dictionary.ts';
import { createProbabilities, type RangeDecoder } from './range-decoder.ts';

const STATE_COUNT = 12;
/** The states below this one follow a literal; the others follow a match. */
const FIRST_MATCH_STATE = 7;
const STATE_AFTER_LITERAL = [0, 0, 0, 0, 1, 2, 3, 4, 5, 6, 4, 5];
const MAX_POSITION_STATES = 16;
const LITERAL_TREE_SIZE = 0x300;
const MIN_MATCH_LENGTH = 2;
const FIRST_MODELED_SLOT = 4;
const FIRST_DIRECT_SLOT = 14;
const ALIGNMENT_BITS = 4;

function createLengthModel() {
  return {
    choice: createProbabilities(2),
    low: createProbabilities(MAX_POSITION_STATES * 8),
    middle: createProbabilities(MAX_POSITION_STATES * 8),
    high: createProbabilities(256),
  };
}

function decodeLength(
  input: RangeDecoder,
  model: ReturnType<typeof createLengthModel>,
  positionState: number,
): number {
  if (input.decodeBit(model.choice, 0) === 0) {
    return MIN_MATCH_LENGTH + input.decodeSymbol(model.low, positionState * 8, 3);
  }
  if (input.decodeBit(model.choice, 1) === 0) {
    return MIN_MATCH_LENGTH + 8 + input.decodeSymbol(model.middle, positionState * 8, 3);
  }
  return MIN_MATCH_LENGTH + 16 + input.decodeSymbol(model.high, 0, 8);
}

/** Decodes LZMA literals and matches. Its state carries over from one LZMA2 chunk to the next. */
export class LzmaDecoder {
  private readonly dictionary: Dictionary;
  private readonly literalContextBits: number;
  private readonly literalPositionMask: number;
  private readonly positionMask: number;
  private readonly literals: Uint16Array;
  private readonly isMatch = createProbabilities(STATE_COUNT * MAX_POSITION_STATES);
  private readonly isRepeat = createProbabilities(STATE_COUNT);
  /** Three rows, each deciding whether a repeat uses a distance older than that row's. */
  private readonly isOlderRepeat = createProbabilities(3 * STATE_COUNT);
  private readonly isLongRepeat = createProbabilities(STATE_COUNT * MAX_POSITION_STATES);
  private readonly distanceSlots = createProbabilities(4 * 64);
  private readonly modeledDistances = createProbabilities(128);
  private readonly distanceAlignments = createProbabilities(1 << ALIGNMENT_BITS);
  private readonly matchLengths = createLengthModel();
  private readonly repeatLengths = createLengthModel();
  /** The last four match distances, newest first. */
  private readonly distances = new Uint32Array(4);
  private state = 0;
  /** The bytes of the current match that are not yet output. */
  pendingLength = 0;

  /** `properties` packs the LZMA parameters as `(pb * 5 + lp) * 9 + lc`. */
  constructor(dictionary: Dictionary, properties: number) {
    const literalContextBits = properties % 9;
    const literalPositionBits = Math.floor(properties / 9) % 5;
    const positionBits = Math.floor(properties / 45);
    if (positionBits > 4 || literalContextBits + literalPositionBits > 4) {
      throw new CodecError(`LZMA properties byte ${properties} is invalid`);
    }
    this.dictionary = dictionary;
    this.literalContextBits = literalContextBits;
    this.literalPositionMask = (1 << literalPositionBits) - 1;
    this.positionMask = (1 << positionBits) - 1;
    this.literals = createProbabilities(
      LITERAL_TREE_SIZE << (literalContextBits + literalPositionBits),
    );
  }

  decodeBytes(input: RangeDecoder, byteCount: number): Uint8Array {
    const { dictionary } = this;
    const output = new Uint8Array(byteCount);
    for (let index = 0; index < byteCount; index += 1) {
      if (this.pendingLength === 0) {
        this.pendingLength = this.decodeMatch(input);
      }
      let byte: number;
      if (this.pendingLength === 0) {
        byte = this.decodeLiteral(input);
      } else {
        byte = dictionary.getByte(this.distances[0] ?? 0);
        this.pendingLength -= 1;
      }
      dictionary.appendByte(byte);
      output[index] = byte;
    }
    return output;
  }

  /** Returns the length of the next match and sets its distance, or returns 0 for a literal. */
  private decodeMatch(input: RangeDecoder): number {
    const { state, distances } = this;
    const positionState = this.dictionary.position & this.positionMask;
    if (input.decodeBit(this.isMatch, state * MAX_POSITION_STATES + positionState) === 0) {
      return 0;
    }
    let length: number;
    if (input.decodeBit(this.isRepeat, state) === 0) {
      length = decodeLength(input, this.matchLengths, positionState);
      distances.copyWithin(1, 0);
      distances[0] = this.decodeDistance(input, length);
      this.state = state < FIRST_MATCH_STATE ? 7 : 10;
    } else {
      length = this.decodeRepeat(input, positionState);
    }
    this.dictionary.assertDistance(distances[0] ?? 0);
    return length;
  }

  private decodeRepeat(input: RangeDecoder, positionState: number): number {
    const { state, distances } = this;
    let age = 0;
    while (age < 3 && input.decodeBit(this.isOlderRepeat, age * STATE_COUNT + state) === 1) {
      age += 1;
    }
    const longRepeatIndex = state * MAX_POSITION_STATES + positionState;
    if (age === 0 && input.decodeBit(this.isLongRepeat, longRepeatIndex) === 0) {
      this.state = state < FIRST_MATCH_STATE ? 9 : 11;
      return 1;
    }
    const distance = distances[age] ?? 0;
    distances.copyWithin(1, 0, age);
    distances[0] = distance;
    this.state = state < FIRST_MATCH_STATE ? 8 : 11;
    return decodeLength(input, this.repeatLengths, positionState);
  }

  private decodeDistance(input: RangeDecoder, length: number): number {
    const lengthState = Math.min(length - MIN_MATCH_LENGTH, 3);
    const slot = input.decodeSymbol(this.distanceSlots, lengthState * 64, 6);
    if (slot < FIRST_MODELED_SLOT) {
      return slot;
    }
    const bitCount = (slot >> 1) - 1;
    const base = ((2 | (slot & 1)) << bitCount) >>> 0;
    if (slot < FIRST_DIRECT_SLOT) {
      return base + input.decodeReversedSymbol(this.modeledDistances, base - slot, bitCount);
    }
    const highBits = input.decodeDirectBits(bitCount - ALIGNMENT_BITS) << ALIGNMENT_BITS;
    return base + highBits + input.decodeReversedSymbol(this.distanceAlignments, 0, ALIGNMENT_BITS);
  }

  private decodeLiteral(input: RangeDecoder): number {
    const { dictionary, literals, literalContextBits, state } = this;
    const previousByte = dictionary.position === 0 ? 0 : dictionary.getByte(0);
    const context =
      ((dictionary.position & this.literalPositionMask) << literalContextBits) +
      (previousByte >> (8 - literalContextBits));
    const treeOffset = context * LITERAL_TREE_SIZE;
    this.state = STATE_AFTER_LITERAL[state] ?? 0;
    if (state < FIRST_MATCH_STATE) {
      return input.decodeSymbol(literals, treeOffset, 8);
    }
    // After a match, the byte that would have continued it predicts each bit until one differs.
    const matchByte = dictionary.getByte(this.distances[0] ?? 0);
    let isMatching = true;
    let node = 1;
    for (let bitIndex = 7; bitIndex >= 0; bitIndex -= 1) {
      const matchBit = (matchByte >> bitIndex) & 1;
      const subtreeOffset: number = isMatching ? (1 + matchBit) << 8 : 0;
      const bit = input.decodeBit(literals, treeOffset + subtreeOffset + node);
      node = (node << 1) | bit;
      isMatching &&= bit === matchBit;
    }
    return node & 0xff;
  }
}
