import zlib from 'node:zlib';

import { createFakePorts } from '../../../../dev/fakes/create-fake-ports';
import {
  buildZip,
  createArchiveApp,
  OUTPUT_DIRECTORY,
} from '../../../../test/builders/archive-app';
import { createNodeStreamCodecs } from '../../../../test/builders/node-stream-codecs';
import { createArchivesService } from '../../../features/archives';
import { createSequentialBatchWriter } from '../../../features/archives/services/engine/write-files';

const RUN_BY_CODEC_NAME = {
  'compress-gzip': zlib.gzipSync,
  'compress-deflate-raw': zlib.deflateRawSync,
  'decompress-gzip': zlib.gunzipSync,
  'decompress-deflate-raw': zlib.inflateRawSync,
  'decompress-xz': () => {
    throw Object.assign(new Error('memory limit'), { code: 'ERR_UNSUPPORTED_XZ' });
  },
};

/** Follows the protocol of the Kotlin module, over Node's zlib and crypto. */
function createFakeModule() {
  const codecs = createNodeStreamCodecs();
  const primitives = codecs.zipPrimitives;
  const handles = new Map();
  let lastId = 0;
  const addHandle = (handle: object) => {
    lastId += 1;
    handles.set(lastId, handle);
    return lastId;
  };
  const transformCopy = (direction) => (id: number, bytes: Uint8Array) => {
    const copy = bytes.slice();
    handles.get(id).transformBytes(copy, direction);
    return copy;
  };
  return {
    handles,
    openSession: jest.fn((codecName) => addHandle({ codecName, inputs: [], isFinished: false })),
    writeInput: (id: number, bytes: Uint8Array) => void handles.get(id).inputs.push(bytes),
    async readOutput(id: number) {
      const session = handles.get(id);
      if (session.isFinished) {
        return null;
      }
      if (session.inputs.at(-1)?.length !== 0) {
        return new Uint8Array(0);
      }
      session.isFinished = true;
      const output = RUN_BY_CODEC_NAME[session.codecName](Buffer.concat(session.inputs));
      return output.length > 0 ? new Uint8Array(output) : null;
    },
    closeSession: (id: number) => void handles.delete(id),
    deflateBytes: codecs.deflateBytes,
    inflateBatch: jest.fn((inputs, maxByteCounts) =>
      codecs.inflateBatch(
        inputs.map((bytes, index) => ({ bytes, maxBytes: maxByteCounts[index] })),
      ),
    ),
    createCipher: jest.fn((...keys) => addHandle(primitives.createAesCipher(...keys))),
    encryptBytes: transformCopy('encrypt'),
    decryptBytes: transformCopy('decrypt'),
    finishCipher(id: number) {
      const hmac = handles.get(id).finishCipher();
      handles.delete(id);
      return hmac;
    },
    releaseCipher: (id: number) => void handles.delete(id),
    deriveKey: jest.fn(primitives.deriveKey),
    updateCrc32: jest.fn((crc32, bytes) => codecs.updateCrc32(crc32 >>> 0, bytes) | 0),
  };
}

/** Follows the batch calls of the Kotlin file module, over `fileSystem`. */
function createFakeFileAccess(fileSystem) {
  const { writeFiles, renameFiles } = createSequentialBatchWriter(fileSystem);
  const toErrorCode = (call) =>
    call.then(
      () => null,
      ({ code }) => code,
    );
  return {
    writeFiles: jest.fn((paths, contents) =>
      Promise.all(
        paths.map((path, index) => toErrorCode(writeFiles([{ path, bytes: contents[index] }]))),
      ),
    ),
    renameFiles: jest.fn((sourcePaths, targetPaths, overwrites) =>
      Promise.all(
        sourcePaths.map((sourcePath, index) =>
          toErrorCode(
            renameFiles([
              { sourcePath, targetPath: targetPaths[index], overwrite: overwrites[index] },
            ]),
          ),
        ),
      ),
    ),
  };
}

const mockModule = createFakeModule();
const mockFileAccess = {};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) =>
    ({ StreamCodecs: mockModule, FileAccess: mockFileAccess })[name] ??
    expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});

const { createAndroidArchivePorts } = require('../create-android-archive-ports');

const TEXT = 'text '.repeat(1000);
// zip.js computes the CRC of a stored entry itself when it fits in one chunk.
const PHOTO = 'photo'.repeat(120_000);

function createNativeApp() {
  const ports = { ...createFakePorts(), ...createAndroidArchivePorts() };
  Object.assign(mockFileAccess, createFakeFileAccess(ports.fileSystem));
  return createArchiveApp({ ports, services: { archives: createArchivesService(ports) } });
}

async function createZip(app, options = {}) {
  const sources = await app.putSources({ 'a.txt': TEXT, 'b.jpg': PHOTO });
  const outputDirectory = app.fileSystem.cacheDirectory;
  return (await app.archives.createZip({ sources, outputDirectory, fileName: 'a.zip', ...options }))
    .path;
}

beforeEach(() => jest.clearAllMocks());

describe('the native codecs under the archive engine', () => {
  it('compress, encrypt and derive keys in the place of zip.js', async () => {
    const app = createNativeApp();

    await app.extractPath(await createZip(app, { password: 'secret' }), { password: 'secret' });

    expect(app.readOutput()).toEqual({ 'a.txt': TEXT, 'b.jpg': PHOTO });
    // Two entries are written, the password is checked on the first, and both are read.
    expect(mockModule.openSession.mock.calls.flat()).toEqual([
      'compress-deflate-raw',
      'decompress-deflate-raw',
      'decompress-deflate-raw',
    ]);
    expect(mockModule.deriveKey).toHaveBeenCalledTimes(5);
    expect(mockModule.createCipher).toHaveBeenCalledTimes(5);
  });

  it('verify the CRC of stored and deflated entries', async () => {
    const app = createNativeApp();
    const path = await createZip(app);
    jest.clearAllMocks();

    await app.extractPath(path);

    expect(app.readOutput()).toEqual({ 'a.txt': TEXT, 'b.jpg': PHOTO });
    // Once for the small text, and for each of the two chunks of the photo.
    expect(mockModule.updateCrc32).toHaveBeenCalledTimes(3);
  });

  it('stream a deflated entry that exceeds one chunk', async () => {
    const app = createNativeApp();

    await app.extractPath(app.putArchive(buildZip({ a: PHOTO })));

    expect(app.readOutput()).toEqual({ a: PHOTO });
    expect(mockModule.openSession.mock.calls.flat()).toEqual(['decompress-gzip']);
  });

  it('release every session and cipher after a wrong password and a failed write', async () => {
    const app = createNativeApp();
    const path = await createZip(app, { password: 'secret' });

    await expect(app.extractPath(path, { password: 'wrong' })).rejects.toThrow('wrongPassword');
    app.fileSystem.failWrite(2);
    await expect(app.extractPath(path, { password: 'secret' })).rejects.toThrow('diskFull');

    await new Promise((resolve) => setTimeout(resolve, 0));
    expect(mockModule.handles.size).toBe(0);
  });

  it('report a native failure as a damaged entry', async () => {
    const app = createNativeApp();
    const zip = buildZip({ a: TEXT });
    zip[35] ^= 0xff;

    const result = await app.extractPath(app.putArchive(zip));

    expect(result.problems).toEqual([{ path: 'a', reason: 'corrupt' }]);
    expect(await app.fileSystem.listDirectory(OUTPUT_DIRECTORY)).toEqual([]);
  });

  it('report an xz stream beyond the memory limit as unsupported', async () => {
    const app = createNativeApp();
    const path = app.putArchive(Uint8Array.of(0xfd, 0x37, 0x7a, 0x58, 0x5a, 0), 'a.xz');

    await expect(app.openPath(path)).rejects.toMatchObject({ failure: { code: 'unsupported' } });
  });
});

describe('the native batch calls under the archive engine', () => {
  it('inflate, write and rename 50 small files in one call each', async () => {
    const app = createNativeApp();
    const files = Object.fromEntries(Array.from({ length: 50 }, (_, index) => [index, `${index}`]));

    await app.extractPath(app.putArchive(buildZip(files)));

    expect(app.readOutput()).toEqual(files);
    const calls = [mockModule.inflateBatch, mockFileAccess.writeFiles, mockFileAccess.renameFiles];
    expect(calls.map(({ mock }) => mock.calls.length)).toEqual([1, 1, 1]);
  });

  it('name the target of the file whose write failed', async () => {
    const app = createNativeApp();
    const path = app.putArchive(buildZip({ a: '1', b: '2' }));
    // The staging directory and `a` are created before `b`.
    app.fileSystem.failWrite(2);

    await expect(app.extractPath(path)).rejects.toMatchObject({
      code: 'diskFull',
      path: `${OUTPUT_DIRECTORY}/b`,
    });
    expect(await app.fileSystem.listDirectory(OUTPUT_DIRECTORY)).toEqual([]);
  });

  it('replace a file that the user chose to overwrite', async () => {
    const app = createNativeApp();
    app.fileSystem.putFile(`${OUTPUT_DIRECTORY}/a`, 'old');

    await app.extractPath(app.putArchive(buildZip({ a: 'new' })), {
      resolveConflict: async () => 'overwrite',
    });

    expect(app.readOutput()).toEqual({ a: 'new' });
  });
});
