import {subMilliseconds} from 'date-fns';

import {STALE_AFTER_MS} from '@hail/common/durations';
import type {ServerFaults} from '../control/schemas';
import type {DevContext} from './devContext';
import {refreshWeather} from './scenarios';

const ALL_PATHS_PREFIX = '/';

/** Makes NOAA answer 503, and backdates the last successful fetches so that the data is stale at once. */
async function startNoaaOutage({context: {database, getNow}, noaa, device}: DevContext): Promise<void> {
  noaa.overrides.set(ALL_PATHS_PREFIX, {status: 503});
  const fetchedAt = subMilliseconds(getNow(), STALE_AFTER_MS);
  await database.updateTable('dataSources').set({lastSuccessAt: fetchedAt}).execute();
  await database.updateTable('gridpoints').set({fetchedAt}).execute();
  device.enqueueEvent({type: 'resume'});
}

async function endNoaaOutage(dev: DevContext): Promise<void> {
  dev.noaa.overrides.delete(ALL_PATHS_PREFIX);
  // A poll renews the storms' time only for a new file, which can take 2 minutes.
  await dev.context.database.updateTable('dataSources').set({lastSuccessAt: dev.context.getNow()}).execute();
  await refreshWeather(dev);
}

export function getServerFaults({noaa, mailer, pushSender}: DevContext): ServerFaults {
  return {
    isNoaaDown: noaa.overrides.has(ALL_PATHS_PREFIX),
    isMailFailing: mailer.isFailing,
    isNextPushFailing: pushSender.nextResults.length > 0,
  };
}

export async function updateServerFaults(dev: DevContext, changes: Partial<ServerFaults>): Promise<void> {
  const previous = getServerFaults(dev);
  const {isNoaaDown, isMailFailing, isNextPushFailing} = {...previous, ...changes};
  dev.mailer.isFailing = isMailFailing;
  dev.pushSender.nextResults.length = 0;
  if (isNextPushFailing) {
    dev.pushSender.nextResults.push({status: 'failed', reason: 'isNextPushFailing is set'});
  }
  if (isNoaaDown !== previous.isNoaaDown) {
    await (isNoaaDown ? startNoaaOutage(dev) : endNoaaOutage(dev));
  }
}
