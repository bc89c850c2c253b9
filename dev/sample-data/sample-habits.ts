import type { SampleContext } from './sample-context';

export async function loadSampleHabits(_context: SampleContext): Promise<void> {}
