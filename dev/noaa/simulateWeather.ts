import {DAY_MS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';

export interface SimulatedWeather {
  tempC: number;
  highC: number;
  lowC: number;
  windKmh: number;
  windDeg: number;
  precipProb: number;
}

const DAILY_AMPLITUDE_C = 6;

/** Returns deterministic spring weather that varies with the position, the time of day and the date. */
export function simulateWeather({lat, lon}: Position, timeMs: number): SimulatedWeather {
  const solarDays = timeMs / DAY_MS + lon / 360;
  // 1 at 15:00 solar time, -1 at 03:00.
  const dailyWave = Math.cos(2 * Math.PI * (solarDays - 15 / 24));
  // A weather system passes every five days.
  const systemPhase = (2 * Math.PI * solarDays) / 5 - lon / 3;
  const meanC = 42 - 0.55 * Math.abs(lat) + 3 * Math.sin(systemPhase);
  return {
    tempC: meanC + DAILY_AMPLITUDE_C * dailyWave,
    highC: meanC + DAILY_AMPLITUDE_C,
    lowC: meanC - DAILY_AMPLITUDE_C,
    windKmh: 18 + 6 * dailyWave + 7 * Math.cos(systemPhase),
    windDeg: 10 * Math.round(21 + 9 * Math.sin(systemPhase + lat)),
    precipProb: Math.max(0, Math.round(6 + 6 * dailyWave + 8 * Math.cos(systemPhase))),
  };
}
