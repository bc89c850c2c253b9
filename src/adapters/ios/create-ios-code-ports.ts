import type { CodePorts } from '../../ports/code-ports';

export function createIosCodePorts(): CodePorts {
  return {};
}
