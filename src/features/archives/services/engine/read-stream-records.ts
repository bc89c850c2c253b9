import { createTarDecoder, type TarHeader } from 'modern-tar';

import {
  discardChunks,
  iterateReader,
  toReadableStream,
  type ByteChunks,
} from '../../../../lib/codecs';
import { ByteReader } from '../../../../lib/codecs/byte-reader';
import type { ArchiveRecord } from '../../domain/archive-listing';
import { removeArchiveSuffix } from '../../domain/archive-name';
import { isTarHeader, TAR_BLOCK_BYTES } from '../../domain/detect-format';

export interface StreamRecord {
  /** `sizeBytes` is missing for a single compressed file, which does not declare it. */
  header: Pick<ArchiveRecord, 'path' | 'kind' | 'modifiedAtMs'> & { sizeBytes?: number };
  contents: ByteChunks;
}

function getRecordKind({ type, pax = {} }: TarHeader): ArchiveRecord['kind'] {
  if (type === 'symlink' || type === 'link') {
    return 'link';
  }
  // The body of a sparse file is not its contents. patches/ gives the older GNU form its own type.
  const isSparse = Object.keys(pax).some((key) => key.startsWith('GNU.sparse.'));
  return (type === 'file' || type === 'directory') && !isSparse ? type : 'specialFile';
}

async function* readTarRecords(chunks: ByteChunks): AsyncGenerator<StreamRecord> {
  const decoder = createTarDecoder({ strict: true });
  // A failure of the input also fails `decoder.readable`, which reports it.
  const piping = toReadableStream(chunks)
    .pipeTo(decoder.writable)
    .catch(() => undefined);
  const reader = decoder.readable.getReader();
  try {
    for await (const { header, body } of iterateReader(reader)) {
      const bodyReader = body.getReader();
      yield {
        header: {
          path: header.name,
          kind: getRecordKind(header),
          sizeBytes: header.size,
          modifiedAtMs: header.mtime?.getTime() || undefined,
        },
        contents: iterateReader(bodyReader),
      };
      // Cancelling one body can detach the next one, which modern-tar has already started.
      await discardChunks(iterateReader(bodyReader));
    }
  } finally {
    await reader.cancel().catch(() => undefined);
    await piping;
  }
}

/** Yields the records of a TAR, or else all of `chunks` as one file named after `archiveName`. */
export async function* readStreamRecords(
  chunks: ByteChunks,
  archiveName: string,
): AsyncGenerator<StreamRecord> {
  const reader = new ByteReader(chunks);
  try {
    if (isTarHeader(await reader.peekBytes(TAR_BLOCK_BYTES), archiveName)) {
      yield* readTarRecords(reader.readRemainingChunks());
    } else {
      const header = { path: removeArchiveSuffix(archiveName), kind: 'file' } as const;
      yield { header, contents: reader.readRemainingChunks() };
    }
  } finally {
    await reader.close();
  }
}
