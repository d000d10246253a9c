import { errorResponseSchema } from '@akin/protocol';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves `/openapi.json`, generated from the schemas of routes registered afterwards. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Akin API', version: '1.0.0' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ schema, ...route }) => {
      const response = {
        ...(schema?.response ?? {}),
        default: errorResponseSchema,
      };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () =>
    server.swagger(),
  );
}
