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

import { type Audience, listServedRoutes, type ServedRoute } from './served-routes.ts';
import { sharedSchemas } from './shared-schemas.ts';
import workspace from '../../../package.json' with { type: 'json' };

export const OPENAPI_FILE = path.join(import.meta.dirname, '../../../docs/openapi.yaml');

const addSharedSchemas = createJsonSchemaTransformObject({ schemaRegistry: sharedSchemas });
type Document = ReturnType<typeof addSharedSchemas>;

const security = [{ accessToken: [] }];
const NOTES: Record<Audience, FastifySchema> = {
  open: { tags: ['Open'] },
  signedIn: { tags: ['Signed in'], security },
  admin: { tags: ['Admins only'], security },
  browser: { tags: ['Hosted pages'], consumes: ['application/x-www-form-urlencoded'] },
};

/** Declares the server's routes again on an app whose `swagger()` gives their OpenAPI document. */
export async function describeApi(parts: Parts): Promise<Pick<FastifyInstance, 'swagger'>> {
  const app = Fastify({ exposeHeadRoutes: false });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.0.3',
      info: {
        title: 'Feenote',
        version: workspace.version,
        description: 'Made by `npm run openapi`. See api.md for conventions, errors and limits.',
      },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: createJsonSchemaTransform({ schemaRegistry: sharedSchemas }),
    transformObject: (document) => withoutUnusedSchemas(addSharedSchemas(document)),
  });

  for (const route of await listServedRoutes(parts)) {
    const { method, url } = route;
    if (method !== 'HEAD') app.route({ method, url, schema: schemaOf(route), handler: noop });
  }
  await app.ready();
  return app;
}

function schemaOf({ schema, audience }: ServedRoute): FastifySchema {
  // A route with no schema for its answer gives a file, a page or nothing.
  const answers = schema?.response ?? { '2xx': z.undefined() };
  const response = audience === 'browser' ? answers : { ...answers, default: errorSchema };
  // A copy, because YAML would write a shared object as an alias.
  return { ...schema, ...structuredClone(NOTES[audience]), response };
}

/** Each shared schema comes in two forms, for requests and for answers, and most need only one. */
function withoutUnusedSchemas(document: Document): Document {
  if (!('components' in document)) return document;
  const text = JSON.stringify(document);
  const schemas = document.components?.schemas ?? {};
  for (const name of Object.keys(schemas)) {
    if (!text.includes(`"#/components/schemas/${name}"`)) Reflect.deleteProperty(schemas, name);
  }
  return document;
}
