export const SCENARIOS = ['empty', 'sample', 'large'] as const;

export function parsePreviewOptions(search: string) {
  const parameters = new URLSearchParams(search);
  function readChoice<Choice extends string>(
    name: string,
    choices: readonly Choice[],
  ): Choice | undefined {
    const value = parameters.get(name);
    const choice = choices.find((candidate) => candidate === value);
    if (value !== null && choice === undefined) {
      throw new RangeError(`${name} must be one of ${choices.join(', ')}, received "${value}"`);
    }
    return choice;
  }

  // A plus sign in a query string decodes to a space.
  const now = parameters.get('now')?.replace(' ', '+');
  if (now !== undefined && Number.isNaN(Date.parse(now))) {
    throw new RangeError(`now must be an ISO 8601 instant, received "${now}"`);
  }
  return {
    scenario: readChoice('scenario', SCENARIOS),
    language: readChoice('language', ['en', 'ar']),
    theme: readChoice('theme', ['light', 'dark']),
    platform: readChoice('platform', ['android', 'ios']) ?? 'android',
    fontScale: Number(parameters.get('fontScale') ?? 1),
    nowMs: now === undefined ? undefined : Date.parse(now),
  };
}
