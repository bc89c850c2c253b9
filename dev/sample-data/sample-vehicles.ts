import type { SampleContext } from './sample-context';

export async function loadSampleVehicles(_context: SampleContext): Promise<void> {}
