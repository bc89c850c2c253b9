import { createThumbnailQueue } from './thumbnail-queue';

const listPaths = (pathCount: number) =>
  Array.from({ length: pathCount }, (_, index) => `/${index}`);

describe('createThumbnailQueue', () => {
  it('decodes the latest waiting request first', async () => {
    const decodeThumbnail = jest.fn(async (path: string) => `file://${path}`);

    await Promise.all(listPaths(5).map(createThumbnailQueue(decodeThumbnail)));

    expect(decodeThumbnail.mock.calls.flat()).toEqual(['/0', '/1', '/4', '/3', '/2']);
  });

  it('decodes only the running and the last 64 of 2,000 requests', async () => {
    const getThumbnailUri = createThumbnailQueue(async (path) => `file://${path}`);

    const uris = await Promise.all(listPaths(2000).map(getThumbnailUri));

    expect(uris.filter((uri) => uri !== null)).toHaveLength(66);
    expect(uris.at(-1)).toBe('file:///1999');
  });

  it('continues after failed requests', async () => {
    const decodeThumbnail = jest
      .fn()
      .mockRejectedValueOnce(new Error('decode failed'))
      .mockRejectedValueOnce(new Error('decode failed'))
      .mockResolvedValue('file:///2');

    const uris = await Promise.all(listPaths(3).map(createThumbnailQueue(decodeThumbnail)));

    expect(uris).toEqual([null, null, 'file:///2']);
  });
});
