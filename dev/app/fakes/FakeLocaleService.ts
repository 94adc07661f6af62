import type {Units} from '@hail/common/schemas/accounts';
import type {LocaleService} from 'services/types';

export class FakeLocaleService implements LocaleService {
  units: Units = 'imperial';
  timeZone = 'America/Chicago';

  getUnits(): Units {
    return this.units;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  uses24HourClock(): boolean {
    return false;
  }
}
