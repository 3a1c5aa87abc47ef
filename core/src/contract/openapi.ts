import * as z from 'zod';
import {problemSchema} from './problem';
import type {Access, Route} from './route';

type Json = Record<string, unknown>;

export interface ApiDescription {
  title: string;
  prefix: string;
  routes: Record<string, Route>;
}

/** The routes that modules export, singly or as a table, by name. */
export function routesIn(...modules: object[]): Record<string, Route> {
  const isRoute = (value: unknown): value is Route =>
    typeof value === 'object' && value !== null && 'access' in value;
  const found: Record<string, Route> = {};
  for (const [name, value] of modules.flatMap(Object.entries)) {
    if (isRoute(value)) found[name] = value;
    else if (value?.constructor === Object) {
      for (const [key, inner] of Object.entries(value)) {
        if (isRoute(inner)) found[`${name}_${key}`] = inner;
      }
    }
  }
  return found;
}

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): Json {
  const {$schema: _, ...rest} = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    // A format says it better than its pattern, and callers may add fields.
    override({jsonSchema: part}) {
      if (part.format) delete part.pattern;
      if (part.additionalProperties === false) delete part.additionalProperties;
    },
  });
  return rest;
}

function parameters(place: string, schema: z.ZodObject | undefined): Json[] {
  if (!schema) return [];
  const {properties = {}, required = []} = jsonSchema(schema, 'input') as {
    properties?: Json;
    required?: string[];
  };
  return Object.entries(properties).map(([name, value]) => ({
    name,
    in: place,
    required: place === 'path' || required.includes(name),
    schema: value,
  }));
}

function success({response}: Route): Json {
  if (!response) return {204: {description: 'Done'}};
  const content =
    response === 'file'
      ? {'*/*': {}}
      : {'application/json': {schema: jsonSchema(response, 'output')}};
  return {200: {description: 'Done', content}};
}

const SECURITY: Record<Access, Json[]> = {
  public: [],
  session: [{bearer: [], deviceId: []}],
  device: [{bearer: [], deviceId: []}],
  key: [{bearer: []}],
};

function operation(operationId: string, route: Route): Json {
  return {
    operationId,
    summary: route.summary,
    security: SECURITY[route.access],
    parameters: [
      ...parameters('path', route.params),
      ...parameters('query', route.query),
    ],
    requestBody: route.body && {
      required: true,
      content: {'application/json': {schema: jsonSchema(route.body, 'input')}},
    },
    responses: {
      ...success(route),
      default: {$ref: '#/components/responses/Problem'},
    },
  };
}

export function openApiOf({title, prefix, routes}: ApiDescription): Json {
  const paths: Record<string, Json> = {};
  for (const [name, route] of Object.entries(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[route.method.toLowerCase()] = operation(name, route);
  }
  const problem = {schema: jsonSchema(problemSchema, 'output')};
  return {
    openapi: '3.1.0',
    info: {title, version: '1'},
    servers: [{url: prefix}],
    paths,
    components: {
      securitySchemes: {
        bearer: {type: 'http', scheme: 'bearer'},
        deviceId: {type: 'apiKey', in: 'header', name: 'X-Device-Id'},
      },
      responses: {
        Problem: {
          description: 'A refusal, with a stable code',
          content: {'application/problem+json': problem},
        },
      },
    },
  };
}
