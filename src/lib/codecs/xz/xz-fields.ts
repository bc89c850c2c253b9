import type { ByteReader } from '../byte-reader.ts';
import { CodecError } from '../codec-error.ts';

export async function readField(reader: ByteReader, byteCount: number): Promise<Uint8Array> {
  const bytes = await reader.readBytes(byteCount);
  if (bytes.length < byteCount) {
    throw new CodecError(`xz data is truncated at offset ${reader.offset}`);
  }
  return bytes;
}

export async function readBigEndian(reader: ByteReader, byteCount: number): Promise<number> {
  return (await readField(reader, byteCount)).reduce((value, byte) => value * 256 + byte, 0);
}

export async function expectField(
  reader: ByteReader,
  expected: ArrayLike<number>,
  fieldName: string,
): Promise<void> {
  const bytes = await readField(reader, expected.length);
  if (bytes.some((byte, index) => byte !== expected[index])) {
    throw new CodecError(`xz ${fieldName} does not match before offset ${reader.offset}`);
  }
}

/** Returns the bytes of one variable-length integer, in which the high bit continues it. */
export async function readVariableInteger(reader: ByteReader): Promise<Uint8Array> {
  const byteCount = (await reader.peekBytes(9)).findIndex((byte) => byte < 0x80) + 1;
  if (byteCount === 0) {
    throw new CodecError(`xz integer at offset ${reader.offset} is invalid`);
  }
  return reader.readBytes(byteCount);
}
