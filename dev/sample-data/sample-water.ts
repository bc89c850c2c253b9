import type { SampleContext } from './sample-context';

export async function loadSampleWater(_context: SampleContext): Promise<void> {}
