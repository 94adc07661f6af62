import * as Location from 'expo-location';

import {SECOND_MS} from '@hail/common/durations';
import type {PositionResult, PositionService} from './types';

/** expo-location has no timeout, and indoors a fix may never arrive. */
export const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

async function readPosition(): Promise<PositionResult> {
  const {coords} = await Location.getCurrentPositionAsync({accuracy: Location.Accuracy.Balanced});
  return {status: 'found', position: {lat: coords.latitude, lon: coords.longitude}};
}

function waitForTimeout(): Promise<PositionResult> {
  return new Promise(resolve => setTimeout(() => resolve({status: 'unavailable'}), POSITION_TIMEOUT_MS));
}

export const position: PositionService = {
  async getPosition() {
    try {
      const {granted} = await Location.requestForegroundPermissionsAsync();
      return granted ? await Promise.race([readPosition(), waitForTimeout()]) : {status: 'denied'};
    } catch {
      return {status: 'unavailable'};
    }
  },
};
