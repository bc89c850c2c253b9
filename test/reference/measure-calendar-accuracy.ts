// Runs in its own process, so that the test can set the device time zone through TZ.
import { getPrayerTimes } from '../../src/features/prayer/domain/prayer-times';
import { addDays, toHijriDate, toInstantMs } from '../../src/lib/calendar';
import { getNextFireTimes } from '../../src/lib/recurrence';
import { readReferenceCsv } from './reference-data';

const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
const TIMETABLES = {
  doha: ['doha-qatar-calendar-house-perpetual', 25.28545, 51.53096, 'Asia/Qatar', 'qatar'],
  makkah: ['makkah-ummalqura-1448', 21.426666, 39.831666, 'Asia/Riyadh', 'ummAlQura'],
  dubai: ['dubai-awqaf-2026', 25.07725, 55.30927, 'Asia/Dubai', 'dubai'],
  kuwait: ['kuwait-city-2016-monthly', 29.370865, 47.979139, 'Asia/Kuwait', 'kuwait'],
  london: [
    'london-moonsighting-hanafi-2016-monthly',
    51.507194,
    -0.116711,
    'Europe/London',
    'moonsightingCommittee',
    'hanafi',
  ],
};

function measureTimetable([fileName, lat, lon, timeZone, method, asrMethod = 'standard']) {
  // Doha's perpetual table has no year, and reflects the Ramadan of 2023.
  const rows = readReferenceCsv(`prayer/${fileName}.csv`).filter(({ date }) => date !== '02-29');
  const errorsMin = rows.flatMap((row) => {
    const date = row.date.length === 5 ? `2023-${row.date}` : row.date;
    const times = getPrayerTimes({ lat, lon, timeZone, method, asrMethod }, date);
    return TIME_NAMES.map(
      (name) => Math.abs(times[name] - toInstantMs(`${date}T${row[name]}`, timeZone)) / 60_000,
    );
  });
  return {
    maxErrorMin: Math.max(...errorsMin),
    exactFraction: errorsMin.filter((error) => error === 0).length / errorsMin.length,
  };
}

function isHijriMonthCorrect(row) {
  const dayCount = Number(row.day_count);
  return [1, dayCount].every((day) => {
    const actual = toHijriDate(addDays(row.gregorian_start, day - 1));
    return (
      `${actual.year}-${actual.month}-${actual.day}` ===
      `${row.hijri_year}-${row.hijri_month}-${day}`
    );
  });
}

function isTransitionCorrect(row) {
  const options = {
    afterInstant: new Date('2027-01-01'),
    occurrenceCount: 1,
    timeZone: row.time_zone,
  };
  const [fireTime] = getNextFireTimes({ repeat: 'once', startAt: row.local_time }, options);
  return fireTime.getTime() === Date.parse(row.expected_utc);
}

function checkRows(relativePath, isCorrect) {
  const rows = readReferenceCsv(relativePath);
  return { rowCount: rows.length, wrongRows: rows.filter((row) => !isCorrect(row)) };
}

console.log(
  JSON.stringify({
    ...Object.fromEntries(
      Object.entries(TIMETABLES).map(([city, timetable]) => [city, measureTimetable(timetable)]),
    ),
    hijri: checkRows('hijri/ummalqura-month-starts-1420-1450.csv', isHijriMonthCorrect),
    transitions: checkRows('dst-transitions-2027-2028.csv', isTransitionCorrect),
  }),
);
