import Ajv, { type ErrorObject } from 'ajv/dist/2020';
import { findKey, memoize, pick } from 'es-toolkit';
import { readFileSync } from 'node:fs';

// Tests name their records `booking-1`, so a UUID is checked only as a string.
const openApi = JSON.parse(
  readFileSync(require.resolve('../../server/openapi.json'), 'utf8'),
  (_key, value) => (value?.format === 'uuid' ? { type: 'string' } : value),
);

function createValidator(options = {}) {
  const ajv = new Ajv({
    strict: false,
    allErrors: true,
    meta: false,
    validateSchema: false,
    code: { optimize: false },
    formats: {
      // Each date also has a `pattern`.
      date: true,
      'date-time': /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/,
    },
    ...options,
  }).addSchema(openApi, 'openapi');

  const compileSchema = memoize((schemaJson: string) =>
    ajv.compile(JSON.parse(schemaJson.replaceAll('"#/', '"openapi#/'))),
  );
  return (schema: object, value: unknown, subject: string): string[] => {
    const validate = compileSchema(JSON.stringify(schema));
    if (validate(value)) return [];
    return validate.errors.map((error) => formatError(error, subject));
  };
}

function formatError(error: ErrorObject, subject: string): string {
  const { instancePath, message, params } = error;
  const detail =
    params.additionalProperty ??
    params.unevaluatedProperty ??
    params.allowedValues;
  return `${subject}${instancePath} ${message}${detail ? ` (${detail})` : ''}`;
}

const validateJson = createValidator();
const validateQuery = createValidator({ coerceTypes: 'array' });

const operationsByTemplate = Object.fromEntries(
  Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);

/** Returns `GET /bookings/{id}` for `GET /bookings/booking-1`. */
export const findRouteTemplate = memoize((route: string) =>
  Object.keys(operationsByTemplate)
    // A literal segment sorts before `{`, and so takes precedence.
    .sort()
    .find((template) =>
      new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(route),
    ),
);

export function findTemplateByOperationId(operationId: string) {
  return findKey(
    operationsByTemplate,
    (operation) => operation.operationId === operationId,
  );
}

function findOperation(route: string) {
  return operationsByTemplate[findRouteTemplate(route)];
}

function buildQuerySchema({ parameters = [] }) {
  const queryParameters = parameters.filter((item) => item.in === 'query');
  return {
    type: 'object',
    properties: Object.fromEntries(
      queryParameters.map(({ name, schema }) => [name, schema]),
    ),
    required: queryParameters
      .filter(({ required }) => required)
      .map(({ name }) => name),
    additionalProperties: false,
  };
}

/** The app sends a list parameter as one JSON array. */
function parseJsonLists(query: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(query).map(([name, text]) => [
      name,
      /^\[({.*})?\]$/.test(text) ? JSON.parse(text) : text,
    ]),
  );
}

function getJsonSchema(message) {
  return message?.content?.['application/json']?.schema;
}

/** Narrows a record to one of its other representations, such as `PackageSummary`. */
export function pickSchemaProperties(schemaName: string, record: object) {
  const { properties } = openApi.components.schemas[schemaName];
  return pick(record, Object.keys(properties));
}

export function listSchemaErrors(schemaName: string, value: unknown) {
  const schema = { $ref: `#/components/schemas/${schemaName}` };
  return validateJson(schema, value, schemaName);
}

export function listRequestErrors({ route, query, body }): string[] {
  const operation = findOperation(route);
  if (!operation) return [`${route} is not in openapi.json`];

  const bodySchema = getJsonSchema(operation.requestBody);
  return [
    ...validateQuery(
      buildQuerySchema(operation),
      parseJsonLists(query),
      `${route} query`,
    ),
    ...(bodySchema
      ? validateJson(
          // The server ignores an unknown property, which would hide a misspelt one.
          { ...bodySchema, unevaluatedProperties: false },
          body,
          `${route} request`,
        )
      : []),
  ];
}

export function listResponseErrors(
  route: string,
  status: number,
  body: unknown,
): string[] {
  if (status >= 400) return listSchemaErrors('ErrorResponse', body);
  const { responses = {} } = findOperation(route) ?? {};
  const schema = getJsonSchema(responses[200] ?? responses[201]);
  return validateJson(schema ?? { type: 'null' }, body, `${route} response`);
}
