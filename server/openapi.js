import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

function transform(route) {
  const described = jsonSchemaTransform(route);
  if (route.route.config?.public) described.schema.security = [];
  return described;
}

/** Describes the routes registered after it, from their own schemas. */
export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'College Visit Tracker', version: '0.2.0' },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ token: [] }],
    },
    transform,
  });
  // A plugin, so that it is registered with the features and shares their hooks.
  return async function openApiRoute(scope) {
    scope.get(
      '/openapi.json',
      { schema: { summary: 'This description' } },
      async () => app.swagger()
    );
  };
}
