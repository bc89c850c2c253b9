import type { SampleContext } from './sample-context';

export async function loadSampleArchives(_context: SampleContext): Promise<void> {}
