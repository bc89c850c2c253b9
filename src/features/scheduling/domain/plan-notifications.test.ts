import { MS_PER_DAY, toLocalTime } from '../../../lib/calendar';
import { isFollowUp } from '../../../lib/notifications/request';
import { findNextFireTime } from '../../../lib/recurrence';
import { buildContent } from '../../../../test/builders/notifications';
import { DELIVERY_LIMITS } from './delivery-limits';
import { planNotifications } from './plan-notifications';

const TIME_ZONE = 'Asia/Qatar';
const NOW_MS = Date.parse('2027-01-10T07:00+03:00');

function buildSchedule(id: string, rule, { important = false, ...fields } = {}) {
  return {
    id,
    revision: '',
    rule,
    findNextFireTime: (afterMs: number) => findNextFireTime(rule, afterMs, TIME_ZONE),
    getContent: () => buildContent({ title: id, important }),
    isImportant: important,
    ...fields,
  };
}

/** Returns `count` daily schedules, `intervalMin` apart from 08:00. */
function buildDailySchedules(count: number, intervalMin: number, fields = {}) {
  return Array.from({ length: count }, (_, index) => {
    const startAt = `2027-01-01T${toLocalTime(480 + index * intervalMin)}`;
    return buildSchedule(`daily${index}`, { repeat: 'daily', startAt }, fields);
  });
}

function createPlan(platform: 'android' | 'ios', schedules, fields = {}) {
  return planNotifications({
    schedules,
    nowMs: NOW_MS,
    timeZone: TIME_ZONE,
    limits: DELIVERY_LIMITS[platform],
    lateRequestCount: 0,
    pauseEndMs: -Infinity,
    getOccurrence: () => undefined,
    listOpenOccurrences: () => [],
    reusableRequests: new Map(),
    texts: {
      actions: { doneLabel: 'Done', snoozeLabel: 'Snooze', snoozeMin: 10 },
      noticeContent: buildContent({ title: 'notice' }),
      formatTime: (time) => time,
      getChannelName: () => 'Reminders',
    },
    ...fields,
  });
}

const listTitles = ({ requests }) => requests.map(({ content }) => content.title);
const listPatterns = ({ requests }) => requests.flatMap(({ trigger }) => trigger.pattern ?? []);

describe('the budget', () => {
  it('holds the soonest 50 occurrences', () => {
    const plan = createPlan('android', buildDailySchedules(2, 60));

    expect(plan.requests).toHaveLength(50);
    expect(plan.firstUnscheduledMs).toBe(Date.parse('2027-02-04T08:00+03:00'));
  });

  it('extends on Android to whatever is due within 24 hours', () => {
    expect(createPlan('android', buildDailySchedules(80, 10)).requests).toHaveLength(80);
  });

  it('never exceeds 200 requests on Android', () => {
    const yearly = Array.from({ length: 20 }, (_, index) =>
      buildSchedule(`yearly${index}`, { repeat: 'yearly', startAt: '2027-06-01T09:00' }),
    );

    const plan = createPlan('android', [...buildDailySchedules(300, 2), ...yearly]);

    expect(plan.requests).toHaveLength(200);
  });

  it('shrinks on iOS by the requests that are still late', () => {
    const plan = createPlan('ios', buildDailySchedules(80, 10), { lateRequestCount: 5 });

    expect(listTitles(plan).filter((title) => title !== 'notice')).toHaveLength(45);
  });

  it('gives a group no more requests than its quota', () => {
    const requestQuota = { group: 'water', maxRequestCount: 10 };

    const plan = createPlan('ios', buildDailySchedules(15, 30, { requestQuota }));

    expect(listPatterns(plan)).toHaveLength(10);
    expect(plan.firstUnscheduledMs).toBe(Date.parse('2027-01-10T13:00+03:00'));
  });
});

describe('the extra requests', () => {
  const dailySchedules = buildDailySchedules(60, 10);
  const listExtraTitles = (schedules) =>
    listTitles(createPlan('ios', [...dailySchedules, ...schedules])).slice(50, -1);

  it.each(['once', 'monthly', 'yearly'])('hold a %s alert beyond the budget', (repeat) => {
    const schedule = buildSchedule('renewal', { repeat, startAt: '2027-03-31T09:00' });

    expect(listExtraTitles([schedule])).toEqual(['renewal']);
  });

  it('hold no weekly alert', () => {
    const schedule = buildSchedule('weekly', { repeat: 'weekly', startAt: '2027-01-14T09:00' });

    expect(listExtraTitles([schedule])).toEqual([]);
  });

  it('go to important alerts first, and then to the soonest', () => {
    const schedules = Array.from({ length: 12 }, (_, index) => {
      const rule = { repeat: 'once', startAt: `2027-03-${10 + index}T09:00` };
      return buildSchedule(String(index), rule, { important: index === 11 });
    });

    expect(listExtraTitles(schedules).join(' ')).toBe('11 0 1 2 3 4 5 6 7 8');
  });
});

describe('repeating triggers on iOS', () => {
  const startAt = '2026-12-15T09:00';
  const time = '09:00';
  const planRule = (rule, fields?) =>
    createPlan('ios', [buildSchedule('task', { startAt, ...rule }, fields)]);

  it.each([
    [{ repeat: 'daily' }, [{ time }]],
    [{ repeat: 'everyN', n: 1 }, [{ time }]],
    [{ repeat: 'everyN', n: 7 }, [{ time, weekday: 2 }]],
    [
      { repeat: 'weekly', days: [1, 4] },
      [
        { time, weekday: 1 },
        { time, weekday: 4 },
      ],
    ],
    [{ repeat: 'monthly' }, [{ time, day: 15 }]],
    [{ repeat: 'nthWeekday', ordinal: 1, weekday: 5 }, [{ time, weekday: 5, weekdayOrdinal: 1 }]],
    [{ repeat: 'yearly' }, [{ time, month: 12, day: 15 }]],
  ])('cover %j completely', (rule, expectedPatterns) => {
    const plan = planRule(rule);

    expect(plan.requests.map(({ trigger }) => trigger.pattern)).toEqual(expectedPatterns);
    expect(plan.firstUnscheduledMs).toBeNull();
  });

  it.each([
    { repeat: 'once', startAt: '2027-01-10T09:00' },
    { repeat: 'daily', startAt: '2027-01-11T09:00' },
    { repeat: 'everyN', n: 2 },
    { repeat: 'everyN', n: 365 },
    { repeat: 'monthly', startAt: '2026-12-29T09:00' },
    { repeat: 'monthly', startAt: '2026-12-31T09:00' },
    { repeat: 'nthWeekday', ordinal: -1, weekday: 5 },
    { repeat: 'yearly', startAt: '2024-02-29T09:00' },
    { repeat: 'hijriYearly', hijriMonth: 9, hijriDay: 1 },
  ])('are not used for %j', (rule) => {
    expect(listPatterns(planRule(rule))).toEqual([]);
  });

  it('are not used while an upcoming occurrence is satisfied', () => {
    const isSatisfied = (localDue: string) => localDue === '2027-01-12T09:00';

    expect(listPatterns(planRule({ repeat: 'daily' }, { isSatisfied }))).toEqual([]);
  });

  it('are not used for a schedule that ends after years', () => {
    const findUntilEnd = (afterMs: number) =>
      afterMs < NOW_MS + 1000 * MS_PER_DAY
        ? findNextFireTime({ repeat: 'daily', startAt }, afterMs, TIME_ZONE)
        : null;

    const plan = planRule({ repeat: 'daily' }, { findNextFireTime: findUntilEnd });

    expect(listPatterns(plan)).toEqual([]);
  });

  it('are not used for fire times that are instants', () => {
    const [schedule] = buildDailySchedules(1, 0);

    expect(listPatterns(createPlan('ios', [{ ...schedule, rule: null }]))).toEqual([]);
  });
});

describe('the notice', () => {
  const schedule = buildSchedule('task', { repeat: 'everyN', n: 2, startAt: '2027-01-10T20:00' });

  it('comes a day ahead of a first unscheduled occurrence at 20:00', () => {
    const { requests, firstUnscheduledMs } = createPlan('ios', [schedule]);

    expect(firstUnscheduledMs).toBe(Date.parse('2027-04-20T20:00+03:00'));
    expect(requests.at(-1)).toMatchObject({
      content: { title: 'notice' },
      actions: null,
      trigger: { instantMs: Date.parse('2027-04-19T20:00+03:00') },
    });
  });

  it('is not planned on Android', () => {
    expect(listTitles(createPlan('android', [schedule]))).not.toContain('notice');
  });
});

describe('follow-ups', () => {
  const listFollowUps = ({ requests }) => requests.filter(isFollowUp);

  it('are planned on Android for the next occurrence only', () => {
    const plan = createPlan('android', buildDailySchedules(1, 0, { followUpMin: 15 }));

    expect(listFollowUps(plan).map(({ trigger }) => trigger.dateTime)).toEqual([
      '2027-01-10T08:15',
      '2027-01-10T08:30',
      '2027-01-10T08:45',
      '2027-01-10T09:00',
    ]);
  });

  it('leave the repeating trigger in place on iOS', () => {
    const plan = createPlan('ios', buildDailySchedules(1, 0, { followUpMin: 15 }));

    expect(listPatterns(plan)).toEqual([{ time: '08:00' }]);
  });

  it('leave 30 requests of the iOS budget to other occurrences', () => {
    const plan = createPlan('ios', buildDailySchedules(40, 20, { followUpMin: 5 }));

    expect(listPatterns(plan)).toHaveLength(30);
  });

  it('of later occurrences fill the unused requests on iOS', () => {
    const plan = createPlan('ios', buildDailySchedules(1, 0, { followUpMin: 15 }));

    expect(listFollowUps(plan)).toHaveLength(59);
    expect(listFollowUps(plan).at(-1).trigger.dateTime).toBe('2027-01-24T08:45');
  });

  it('are not planned on iOS for an occurrence without a request', () => {
    const rule = { repeat: 'everyN', n: 2, startAt: '2027-01-10T07:05' };
    const schedule = buildSchedule('task', rule, { followUpMin: 5 });

    const plan = createPlan('ios', [schedule, ...buildDailySchedules(60, 10)]);

    expect(listFollowUps(plan).at(-1).trigger.dateTime).toBe('2027-01-10T07:25');
  });

  it('cause no notice when only they are beyond the budget', () => {
    const plan = createPlan('ios', buildDailySchedules(50, 1, { followUpMin: 60 }));

    expect(plan.firstUnscheduledMs).toBeNull();
  });
});

describe('a timed pause', () => {
  const toPause = (end: string) => ({ pauseEndMs: Date.parse(`${end}+03:00`) });

  it('starts the plan with an occurrence that is due at its end', () => {
    const plan = createPlan('android', buildDailySchedules(1, 0), toPause('2027-01-20T08:00'));

    expect(plan.nextFireMs).toBe(Date.parse('2027-01-20T08:00+03:00'));
  });

  it('keeps a repeating trigger on iOS only for a schedule that loses nothing to it', () => {
    const plan = createPlan('ios', buildDailySchedules(2, 60), toPause('2027-01-10T08:30'));

    expect(listPatterns(plan)).toEqual([{ time: '09:00' }]);
  });

  it('keeps the notice out of the pause', () => {
    const plan = createPlan('ios', buildDailySchedules(80, 10), toPause('2027-01-20T00:00'));

    expect(plan.requests.at(-1).trigger.instantMs).toBe(Date.parse('2027-01-20T16:20+03:00'));
  });
});

describe('fuller repeats on iOS', () => {
  const planRule = (fields) =>
    createPlan('ios', [buildSchedule('task', { startAt: '2027-01-10T09:00', ...fields })]);

  it('repeat with one trigger for each selected weekday', () => {
    const plan = planRule({ repeat: 'weekly', days: [0, 1, 2, 3, 4] });

    expect(listPatterns(plan).map(({ weekday }) => weekday)).toEqual([0, 1, 2, 3, 4]);
  });

  it.each([
    { repeat: 'weekly', days: [0, 1, 2, 3, 4], interval: 2 },
    { repeat: 'monthly', interval: 3 },
    { repeat: 'monthly', isLastDay: true },
    { repeat: 'monthly', isLastDay: true, interval: 12, startAt: '2027-02-28T09:00' },
    { repeat: 'daily', endDate: '2030-01-01' },
    { repeat: 'hijriMonthly', hijriDays: [13, 14, 15] },
    { repeat: 'hijriYearly', hijriMonth: 9, hijriDay: 1 },
  ])('get no repeating trigger for %j', (fields) => {
    expect(listPatterns(planRule(fields))).toEqual([]);
  });

  it('get a request beyond the budget for consecutive Hijri days', () => {
    const rule = { repeat: 'hijriMonthly', hijriDays: [13, 14, 15], startAt: '2027-01-10T09:00' };

    const plan = createPlan('ios', [...buildDailySchedules(80, 10), buildSchedule('fast', rule)]);

    expect(listTitles(plan)).toContain('fast');
  });
});
