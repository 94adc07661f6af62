import {pino, stdSerializers, type DestinationStream, type Level, type Logger} from 'pino';

export type {Logger};

/** Drops an error's other properties: those of pg and axios hold query values, URLs and credentials. */
function serializeError(error: Error): object {
  const {type, message, stack} = stdSerializers.err(error);
  return {type, message, stack};
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
