import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const SAFE_ERROR_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'responseCode'];

/** Omits the message: those of PostgreSQL, SMTP servers and `JSON.parse` quote users' values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const safeFields = Object.entries(error).filter(([name]) => SAFE_ERROR_FIELDS.includes(name));
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    ...Object.fromEntries(safeFields),
    stack: stackLines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `{ err }` with a fixed message. Without one, pino logs the error's message. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}

/** Logs `route` instead of the URL, whose path and query can contain a token. */
function describeResponse(request: Request, response: Response, durationMs: number): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs,
  };
}

/** Logs one line per request and sets `request.log`, whose lines carry the same `reqId`. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { err: serializeError },
    customSuccessObject: (request, response, { responseTime }) =>
      describeResponse(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      describeResponse(request, response, responseTime),
  });
}
