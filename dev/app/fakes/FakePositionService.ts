import {NORMAN} from 'dev/testing/positions';
import type {PositionResult, PositionService} from 'services/types';

export class FakePositionService implements PositionService {
  result: PositionResult = {status: 'found', position: NORMAN};

  getPosition(): Promise<PositionResult> {
    return Promise.resolve(this.result);
  }
}
