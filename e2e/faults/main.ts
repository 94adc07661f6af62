import {runEntryPoint, StartupError} from '@hail/server/environment';
import {FAULTS} from './faults';
import {runFault, USER_COUNT} from './runFault';

await runEntryPoint(async () => {
  const [nameFilter = ''] = process.argv.slice(2);
  const faults = FAULTS.filter(fault => fault.name.includes(nameFilter));
  if (faults.length === 0) {
    throw new StartupError(`No fault name contains "${nameFilter}"`);
  }

  console.log(`Two server processes, one warning for ${USER_COUNT} users.\n`);
  console.log('| Fault | Pushes | Lost | Repeated | Last push after | Result |');
  console.log('| --- | --- | --- | --- | --- | --- |');
  for (const fault of faults) {
    const {pushCount, lostCount, repeatedCount, recoverySeconds, violations} = await runFault(fault);
    const recovery = recoverySeconds === null ? '-' : `${recoverySeconds.toFixed(1)} s`;
    const result = violations.length === 0 ? 'pass' : `FAIL: ${violations.join(', ')}`;
    console.log(`| ${[fault.name, pushCount, lostCount, repeatedCount, recovery, result].join(' | ')} |`);
    if (violations.length > 0) {
      process.exitCode = 1;
    }
  }
});
