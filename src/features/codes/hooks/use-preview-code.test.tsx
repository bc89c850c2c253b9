import { act, renderHook } from '@testing-library/react-native';

import { usePreviewCode } from './use-preview-code';

const LONG_TEXT = 'مرحبا'.repeat(40);

const advanceTime = (durationMs: number) => act(async () => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());

describe('usePreviewCode', () => {
  it('encodes short content on every change', async () => {
    const { result, rerender } = await renderHook(usePreviewCode, { initialProps: 'a' });

    await rerender('ab');

    expect(result.current).toMatchObject({ content: 'ab', qrCode: { size: 21 } });
  });

  it('keeps the previous code while long content is being typed', async () => {
    const { result, rerender } = await renderHook(usePreviewCode, { initialProps: 'a' });
    const { qrCode } = result.current;

    for (const suffix of ['1', '12', '123']) {
      await rerender(LONG_TEXT + suffix);
      await advanceTime(300);
    }

    expect(result.current.qrCode).toBe(qrCode);
  });

  it('encodes long content after typing pauses', async () => {
    const { result, rerender } = await renderHook(usePreviewCode, { initialProps: 'a' });

    await rerender(LONG_TEXT);
    await advanceTime(400);

    expect(result.current.content).toBe(LONG_TEXT);
  });
});
