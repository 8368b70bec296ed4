import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { Module } from '@nestjs/common';
import { LoggerModule, type Params } from 'nestjs-pino';
import type { DestinationStream } from 'pino';
import type { Options } from 'pino-http';
import { CONFIG, type Config } from '../config/config.js';
import { serializeError } from './serialize-error.js';

export const LOG_DESTINATION = Symbol('LOG_DESTINATION');

type RoutedRequest = IncomingMessage & { route?: { path: string } };

/** Uses the route pattern, because a URL contains barcodes and search text. */
function describeRequest(
  request: RoutedRequest,
  response: ServerResponse,
  { responseTime }: { responseTime: number },
): object {
  return {
    method: request.method,
    route: request.route?.path,
    statusCode: response.statusCode,
    responseTime,
  };
}

function createLoggerParams(config: Config, destination: DestinationStream): Params {
  const options: Options = {
    level: config.LOG_LEVEL,
    genReqId: () => randomUUID(),
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'correlationId' },
    customSuccessObject: describeRequest,
    customErrorObject: (...[request, response, , fields]): object =>
      describeRequest(request, response, fields as { responseTime: number }),
    wrapSerializers: false,
    serializers: {
      req: () => undefined,
      res: () => undefined,
      err: (error: unknown) => serializeError(error),
    },
    hooks: {
      // Pino copies an error's message into `msg` when the call has no message of its own.
      logMethod([subject, message = '', ...parameters], writeLog): void {
        writeLog.call(this, subject, message, ...parameters);
      },
    },
  };
  return { pinoHttp: [options, destination] };
}

@Module({
  imports: [
    LoggerModule.forRootAsync({
      providers: [{ provide: LOG_DESTINATION, useValue: process.stdout }],
      inject: [CONFIG, LOG_DESTINATION],
      useFactory: createLoggerParams,
    }),
  ],
})
export class LoggingModule {}
