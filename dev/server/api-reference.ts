import type { OpenAPIObject } from '@nestjs/swagger';
import { API_ERRORS } from '@reagentry/domain';

interface JsonSchema {
  $ref?: string;
  type?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

type Content = Record<string, { schema?: JsonSchema }>;

interface Operation {
  summary?: string;
  parameters?: { name: string; in: string; required?: boolean; schema?: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
  'x-access'?: 'public' | 'admin';
}

const ACCESS_NOTES = { public: ' Needs no token.', admin: ' Admins only.' };

const INTRODUCTION = `# HTTP API

\`npm run docs:api\` generates this page from the server's routes and the schemas in \`domain/src/api\`.

Send the \`accessToken\` of \`POST /auth/login\` as \`Authorization: Bearer TOKEN\`. Bodies are JSON, ids are UUIDs, and dates are ISO 8601. Success is any 2xx. A list is \`{items, nextCursor}\`, 100 a page; pass \`nextCursor\` back as \`?cursor=\`. Another organization's id answers 404. Below, \`?\` marks an optional field.`;

/** Formats what a schema holds, such as `{id, role: member | admin}`. Scalars yield nothing. */
function formatShape(schema: JsonSchema | undefined, document: OpenAPIObject): string {
  if (schema?.$ref) {
    const name = schema.$ref.split('/').at(-1) ?? '';
    return formatShape(document.components?.schemas?.[name] as JsonSchema, document);
  }
  const options = schema?.oneOf ?? schema?.anyOf;
  const alternatives = schema?.enum ?? options?.map((option) => formatShape(option, document));
  if (alternatives) return alternatives.filter(Boolean).join(' | ');
  if (schema?.type === 'array') return `[${formatShape(schema.items, document)}]`;
  if (!schema?.properties) return '';
  const fields = Object.entries(schema.properties).map(([name, property]) => {
    const label = schema.required?.includes(name) ? name : `${name}?`;
    return [label, formatShape(property, document)].filter(Boolean).join(': ');
  });
  return `{${fields.join(', ')}}`;
}

function formatOperation(route: string, operation: Operation, document: OpenAPIObject): string {
  const query = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const querySchema: JsonSchema = {
    properties: Object.fromEntries(query.map(({ name, schema = {} }) => [name, schema])),
    required: query.filter(({ required }) => required).map(({ name }) => name),
  };
  const schemas = {
    Query: query.length > 0 ? querySchema : undefined,
    Body: operation.requestBody?.content['application/json']?.schema,
    Response: operation.responses['2XX']?.content?.['application/json']?.schema,
  };
  const shapeLines = Object.entries(schemas)
    .filter(([, schema]) => schema)
    .map(([label, schema]) => `- ${label}: \`${formatShape(schema, document)}\``);
  const accessNote = operation['x-access'] ? ACCESS_NOTES[operation['x-access']] : '';
  return [`### \`${route}\``, `${operation.summary}.${accessNote}`, shapeLines.join('\n')]
    .filter(Boolean)
    .join('\n\n');
}

export function formatApiReference(document: OpenAPIObject): string {
  const sectionsByResource = new Map<string, string[]>();
  for (const [path, operations] of Object.entries(document.paths)) {
    const resource = path.split('/')[1] ?? '';
    const sections = sectionsByResource.get(resource) ?? [`## /${resource}`];
    for (const [method, operation] of Object.entries(operations)) {
      sections.push(formatOperation(`${method.toUpperCase()} ${path}`, operation, document));
    }
    sectionsByResource.set(resource, sections);
  }
  const errorLines = Object.entries(API_ERRORS)
    .sort(([, first], [, second]) => first.status - second.status)
    .map(([code, { status, message }]) => `- ${status} \`${code}\`: ${message}`);
  const errorSection = [
    '## Errors',
    'An error is `{code, message}`. These are the default messages.',
    errorLines.join('\n'),
  ];
  return `${[INTRODUCTION, ...errorSection, ...[...sectionsByResource.values()].flat()].join('\n\n')}\n`;
}
