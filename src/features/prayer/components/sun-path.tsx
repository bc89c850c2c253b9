import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { clampNumber } from '../../../lib/numbers';
import { useTheme } from '../../../ui';
import { PRAYERS, type Prayer, type PrayerTimes } from '../domain/prayer-times';

const WIDTH = 140;
const HEIGHT = 56;
const MARGIN = 8;
const HORIZON_Y = 44;
const ARC_HEIGHT = 32;
const ARC_SEGMENT_COUNT = 24;

interface SunPathProps {
  times: PrayerTimes;
  nextPrayer: Prayer;
  nowMs: number;
}

/** The day from Fajr to Isha, with a marker for each prayer and the sun at the current time. */
export function SunPath({ times, nextPrayer, nowMs }: SunPathProps) {
  const { colors } = useTheme();
  const sunriseMs = times.sunrise.getTime();
  const sunsetMs = times.maghrib.getTime();
  const daylightMs = sunsetMs - sunriseMs;
  const spanMs = times.isha.getTime() - times.fajr.getTime();

  function getPoint(instantMs: number) {
    const daylightFraction = clampNumber((instantMs - sunriseMs) / daylightMs, 0, 1);
    return {
      cx: MARGIN + ((instantMs - times.fajr.getTime()) / spanMs) * (WIDTH - 2 * MARGIN),
      cy: HORIZON_Y - Math.sin(daylightFraction * Math.PI) * ARC_HEIGHT,
    };
  }

  function getArcPoints(startMs: number, endMs: number): string {
    return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
      const { cx, cy } = getPoint(startMs + ((endMs - startMs) * index) / ARC_SEGMENT_COUNT);
      return `${cx},${cy}`;
    }).join(' ');
  }

  const sunMs = clampNumber(nowMs, sunriseMs, sunsetMs);
  const line = { fill: 'none', stroke: colors.onGradientSecondary, strokeWidth: 1.4 };
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Line {...line} x1={2} x2={WIDTH - 2} y1={HORIZON_Y} y2={HORIZON_Y} opacity={0.3} />
      <Polyline {...line} points={getArcPoints(sunriseMs, sunMs)} />
      <Polyline
        {...line}
        points={getArcPoints(sunMs, sunsetMs)}
        strokeDasharray="2 3"
        opacity={0.6}
      />
      {PRAYERS.map((prayer) => {
        const point = getPoint(times[prayer].getTime());
        return prayer === nextPrayer ? (
          <Circle
            key={prayer}
            {...point}
            r={4}
            fill={colors.gradientEnd}
            stroke={colors.onGradient}
            strokeWidth={2}
          />
        ) : (
          <Circle key={prayer} {...point} r={2.5} fill={colors.onGradientSecondary} />
        );
      })}
      {sunMs === nowMs && (
        <>
          <Circle {...getPoint(nowMs)} r={10} fill={colors.sun} opacity={0.25} />
          <Circle {...getPoint(nowMs)} r={5.5} fill={colors.sun} />
        </>
      )}
    </Svg>
  );
}
