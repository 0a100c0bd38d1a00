import { PROTOCOL_VERSION } from '@vanbook/core/protocol/sync';
import { z } from 'zod';
import { ROUTES, type Content, type Route } from './routes.ts';
import { REFUSAL } from './syncSchemas.ts';

/** Fields tidy what they are given, which JSON Schema cannot express, so answers too are described by what is accepted. */
const jsonSchemaOf = (schema: z.ZodType): z.core.JSONSchema.JSONSchema => ({
  ...z.toJSONSchema(schema, { io: 'input' }),
  $schema: undefined,
});

function contentOf(content: Content): object {
  const byType =
    content instanceof z.ZodType ? { 'application/json': content } : content;
  return Object.fromEntries(
    Object.entries(byType).map(([type, schema]) => [
      type,
      { schema: jsonSchemaOf(schema) },
    ]),
  );
}

function parametersOf(
  place: 'path' | 'query' | 'header',
  fields: z.ZodObject = z.object({}),
): object[] {
  const { properties = {}, required = [] } = jsonSchemaOf(fields);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function describeRoute(
  path: string,
  { summary, open, query, headers, body, status = 200, answer }: Route,
): object {
  const inPath = [...path.matchAll(/{(\w+)}/g)].map(([, name]) => [
    name,
    z.string(),
  ]);
  return {
    summary,
    security: open ? [] : [{ session: [] }],
    parameters: [
      ...parametersOf('path', z.object(Object.fromEntries(inPath))),
      ...parametersOf('query', query),
      ...parametersOf('header', headers),
    ],
    requestBody: body && { required: true, content: contentOf(body) },
    responses: {
      [status]: { description: 'Done.', content: answer && contentOf(answer) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(ROUTES)) {
    const [method = '', pattern = ''] = name.split(' ');
    const path = pattern.replace('*', ':file').replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[method.toLowerCase()] = describeRoute(path, route);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Vanbook',
      version: String(PROTOCOL_VERSION),
      description:
        'Live changes come over a WebSocket at /events, whose first message is { token }.',
    },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Not done, and why.',
          content: contentOf(REFUSAL),
        },
      },
    },
  };
}
