import path from 'node:path';

import swagger from '@fastify/swagger';
import { errorSchema } from '@feenote/domain/api/errors';
import type { Parts } from '@feenote/server/context';
import { noop } from 'es-toolkit';
import Fastify, { type FastifyInstance, type FastifySchema } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import { AUDIENCES } from './audiences.ts';
import { listServedRoutes, type ServedRoute } from './served-routes.ts';
import { sharedSchemas } from './shared-schemas.ts';
import { tidyDocument } from './tidy-document.ts';
import workspace from '../../../package.json' with { type: 'json' };

export const OPENAPI_FILE = path.join(import.meta.dirname, '../../../docs/openapi.yaml');

const addSharedSchemas = createJsonSchemaTransformObject({ schemaRegistry: sharedSchemas });

const INTRODUCTION =
  'Money is an integer in the smallest unit of the firm’s currency. A list goes on until its ' +
  '`nextCursor`, which you pass as `cursor`, is null. See api.md for the other conventions, the ' +
  'error codes and the limits. Made by `npm run openapi`.';

const ACCESS_TOKEN = {
  type: 'http',
  scheme: 'bearer',
  description: 'The `accessToken` from `POST /auth/login` or `/auth/refresh`. It lasts an hour.',
} as const;

const PROBLEM_PAGE = { content: { 'text/html': { schema: z.string() } } };

/** Declares the server's routes again on an app whose `swagger()` gives their OpenAPI document. */
export async function describeApi(parts: Parts): Promise<Pick<FastifyInstance, 'swagger'>> {
  const app = Fastify({ exposeHeadRoutes: false });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.0.3',
      info: { title: 'Feenote', version: workspace.version, description: INTRODUCTION },
      tags: Object.values(AUDIENCES).map(({ tag }) => tag),
      components: { securitySchemes: { accessToken: ACCESS_TOKEN } },
    },
    transform: createJsonSchemaTransform({ schemaRegistry: sharedSchemas }),
    transformObject: (document) => tidyDocument(addSharedSchemas(document)),
  });

  for (const route of await listServedRoutes(parts)) {
    const { method, url } = route;
    if (method !== 'HEAD') app.route({ method, url, schema: schemaOf(route), handler: noop });
  }
  await app.ready();
  return app;
}

function schemaOf(route: ServedRoute): FastifySchema {
  const { tag, needsToken, isBrowser } = route.audience;
  return {
    consumes: isBrowser ? ['application/x-www-form-urlencoded'] : undefined,
    ...route.schema,
    ...portalParamsOf(route),
    tags: [tag.name],
    security: needsToken ? [{ accessToken: [] }] : undefined,
    response: {
      ...(route.schema?.response ?? {}),
      default: isBrowser ? PROBLEM_PAGE : errorSchema,
    },
  };
}

/** The portal's guard reads `clientId`, so its routes' own schemas leave that out. */
function portalParamsOf({ schema, audience }: ServedRoute): FastifySchema {
  const params = schema?.params;
  const lacksClientId = audience === AUDIENCES.client && params instanceof z.ZodObject;
  return lacksClientId ? { params: params.extend({ clientId: z.string() }) } : {};
}
