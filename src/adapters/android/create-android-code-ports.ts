import type { CodePorts } from '../../ports/code-ports';

export function createAndroidCodePorts(): CodePorts {
  return {};
}
