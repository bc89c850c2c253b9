import type { SampleContext } from './sample-context';

export async function loadSampleFiles(_context: SampleContext): Promise<void> {}
