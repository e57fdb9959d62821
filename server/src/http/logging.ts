import type { FastifyLoggerOptions, FastifyRequest, FastifyServerOptions } from 'fastify';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** Logs a request's route pattern, because its address can hold a name or a link's secret. */
export function privateLogger(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
    },
  };
}
