import type { Services } from '../../src/bootstrap/create-services';
import type { FakePorts } from '../fakes/create-fake-ports';

export interface SampleContext {
  ports: FakePorts;
  services: Services;
  /** `sample` matches the design boards; `large` is ten times the usual amount of data. */
  size: 'sample' | 'large';
}

/** Returns the text in the app's current language. */
export function selectText({ services }: SampleContext, text: { en: string; ar: string }): string {
  return text[services.preferences.getValue().language];
}
