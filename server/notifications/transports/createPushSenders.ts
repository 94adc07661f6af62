// PLACEHOLDER
import type {Platform} from '@hail/common/schemas/devices';
import type {Environment} from '../../environment';
import type {PushSender} from './pushSender';

export function createPushSenders(_environment: Environment): Partial<Record<Platform, PushSender>> {
  return {};
}
