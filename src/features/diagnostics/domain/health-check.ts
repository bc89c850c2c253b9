export type HealthCheckId =
  | 'pause'
  | 'notifications'
  | 'channel'
  | 'scheduling'
  | 'exactTiming'
  | 'fullScreen'
  | 'timeSensitive'
  | 'immediateDelivery'
  | 'battery'
  | 'hibernation';

export interface HealthCheck {
  id: HealthCheckId;
  isPassing: boolean;
  /** Fixes the problem, or opens the settings page where the user can. */
  fixProblem(): unknown;
}

/** A failure of one of these stops every alert; any other delays, weakens or stops only some. */
const BLOCKING_CHECK_IDS: readonly HealthCheckId[] = ['pause', 'notifications'];

export function listProblems(checks: readonly HealthCheck[]): HealthCheck[] {
  return checks.filter(({ isPassing }) => !isPassing);
}

export function isDeliveryBlocked(checks: readonly HealthCheck[]): boolean {
  return listProblems(checks).some(({ id }) => BLOCKING_CHECK_IDS.includes(id));
}
