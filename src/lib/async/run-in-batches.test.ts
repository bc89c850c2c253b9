import { runInBatches } from './run-in-batches';

afterEach(() => jest.restoreAllMocks());

describe('runInBatches', () => {
  it('reports progress and lets a timer run after each 40 ms of work', async () => {
    const events = [];
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
    setTimeout(() => events.push('timer'));

    await runInBatches(
      ['a', 'b', 'c', 'd'],
      (item) => {
        events.push(item);
        nowMs += 15;
      },
      { onProgress: (fraction) => events.push(fraction) },
    );

    expect(events).toEqual(['a', 'b', 'c', 0.75, 'timer', 'd', 1]);
  });
});
