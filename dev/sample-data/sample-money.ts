import type { SampleContext } from './sample-context';

export async function loadSampleMoney(_context: SampleContext): Promise<void> {}
