import type { SampleContext } from './sample-context';

export async function loadSampleCodes(_context: SampleContext): Promise<void> {}
