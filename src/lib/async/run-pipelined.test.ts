import { runPipelined } from './run-pipelined';
import { yieldToEventLoop } from './yield-to-event-loop';

describe('runPipelined', () => {
  it('prepares one item ahead of the item that is finishing', async () => {
    const events = [];

    await runPipelined([1, 2, 3], async (item) => {
      events.push(`prepare ${item}`);
      return async () => {
        await yieldToEventLoop();
        events.push(`finish ${item}`);
      };
    });

    expect(events.join()).toBe('prepare 1,prepare 2,finish 1,prepare 3,finish 2,finish 3');
  });

  it('lets the running item finish before it reports a failed preparation', async () => {
    const finishedItems = [];

    const run = runPipelined([1, 2, 3], async (item) => {
      if (item === 2) {
        throw new Error('item 2 failed');
      }
      return () => yieldToEventLoop().then(() => void finishedItems.push(item));
    });

    await expect(run).rejects.toThrow('item 2 failed');
    expect(finishedItems).toEqual([1]);
  });
});
