import { createLocalizer } from './localizer';

const MESSAGES = { en: { ready: '{{name}} is ready' }, ar: { ready: '{{name}} جاهز' } };

function translateReadyMessage(language, name) {
  const { i18n } = createLocalizer({
    settings: { language, hijriAdjustmentDays: 0 },
    messagesByNamespace: { common: MESSAGES },
    clock: { getTimeZone: () => 'Asia/Qatar' },
    deviceLocale: { uses24HourClock: () => false },
  });
  return i18n.t('ready', { name });
}

describe('localizer', () => {
  it('isolates an Arabic value in an English sentence', () => {
    expect(translateReadyMessage('en', 'تقرير')).toBe('\u2068تقرير\u2069 is ready');
  });

  it('leaves an Arabic value in an Arabic sentence as it is', () => {
    expect(translateReadyMessage('ar', 'تقرير')).toBe('تقرير جاهز');
  });

  it.each(['<b>R&D</b>', '{{name}} $t(ready) $&'])('inserts "%s" as plain text', (name) => {
    expect(translateReadyMessage('en', name)).toBe(`${name} is ready`);
  });
});
