import { createExpiryRules } from './templates';

const context = { nowMs: Date.parse('2027-01-10T15:20+03:00'), timeZone: 'Asia/Qatar' };
const listStartTimes = (expiryDate) =>
  createExpiryRules(expiryDate, context).map(({ startAt }) => startAt);

describe('createExpiryRules', () => {
  it('alerts 60, 30 and 7 days before the expiry', () => {
    expect(listStartTimes('2027-06-01')).toEqual([
      '2027-04-02T09:00',
      '2027-05-02T09:00',
      '2027-05-25T09:00',
    ]);
  });

  it('leaves out the alerts that have passed', () => {
    expect(listStartTimes('2027-02-09')).toEqual(['2027-02-02T09:00']);
  });

  it('alerts on the expiry day when less than a week remains', () => {
    expect(listStartTimes('2027-01-13')).toEqual(['2027-01-13T09:00']);
  });
});
