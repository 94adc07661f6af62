import {consoleTransport, logger as reactNativeLogs} from 'react-native-logs';

export const logger = reactNativeLogs.createLogger({severity: 'info', transport: consoleTransport});

/** Logs the failure of work that nothing awaits. */
export function logFailure(description: string, work: Promise<unknown>): void {
  work.catch((error: unknown) => logger.error(`${description} failed:`, error));
}
