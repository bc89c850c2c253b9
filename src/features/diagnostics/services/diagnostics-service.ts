import type { PlatformName } from '../../../ports/core-ports';
import type { DeliveryPorts } from '../../../ports/delivery-ports';
import type { SpecialAccess } from '../../../ports/special-access';
import type { PreferencesService } from '../../preferences';
import type { SchedulingService } from '../../scheduling';
import type { HealthCheck, HealthCheckId } from '../domain/health-check';

interface DiagnosticsDependencies extends DeliveryPorts {
  platform: PlatformName;
  preferences: PreferencesService;
  scheduling: SchedulingService;
}

export type DiagnosticsService = ReturnType<typeof createDiagnosticsService>;

/** Omits an access that the platform lacks, or whose status the phone doesn't report. */
async function checkAccess(
  id: HealthCheckId,
  access: SpecialAccess | null,
): Promise<HealthCheck[]> {
  const status = await access?.getStatus().catch(() => undefined);
  return access === null || status === undefined
    ? []
    : [{ id, isPassing: status === 'granted', fixProblem: access.openSettings }];
}

export function createDiagnosticsService(dependencies: DiagnosticsDependencies) {
  const { notificationPermission, platform, preferences, scheduling } = dependencies;

  async function allowNotifications(): Promise<void> {
    const canRequest = (await notificationPermission.getStatus()) === 'undetermined';
    await (canRequest
      ? scheduling.requestNotificationPermission()
      : notificationPermission.openSettings());
  }

  /** These are listed only while they are a problem. */
  function listCurrentProblems(): HealthCheck[] {
    const checks: HealthCheck[] = [];
    if (preferences.getValue().paused) {
      checks.push({ id: 'pause', isPassing: false, fixProblem: scheduling.resumeAll });
    }
    const { blockedChannelId, hasFailed } = scheduling.deliveryStatus.getValue() ?? {};
    if (blockedChannelId) {
      const fixProblem = () => scheduling.openChannelSettings(blockedChannelId);
      checks.push({ id: 'channel', isPassing: false, fixProblem });
    }
    if (hasFailed) {
      checks.push({ id: 'scheduling', isPassing: false, fixProblem: scheduling.reconcile });
    }
    return checks;
  }

  return {
    async runHealthChecks(): Promise<HealthCheck[]> {
      const accessChecks = await Promise.all([
        checkAccess('notifications', {
          getStatus: notificationPermission.getStatus,
          openSettings: allowNotifications,
        }),
        checkAccess('exactTiming', dependencies.exactAlarmAccess),
        checkAccess(
          platform === 'ios' ? 'timeSensitive' : 'fullScreen',
          dependencies.importantAlertAccess,
        ),
        checkAccess('immediateDelivery', dependencies.immediateDelivery),
        checkAccess('battery', dependencies.batteryExemption),
        checkAccess('hibernation', dependencies.hibernationExemption),
      ]);
      return [...listCurrentProblems(), ...accessChecks.flat()];
    },
  };
}
