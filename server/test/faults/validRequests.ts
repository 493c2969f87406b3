import { mapValues } from 'es-toolkit';
import openApi from '../../openapi.json' with { type: 'json' };
import {
  buildFieldValues,
  buildIdsByResource,
  buildOverridesByOperation,
} from './validValues.ts';

/** Includes every optional property, so that each one is mutated. */
function buildValue(name: string, schema, values) {
  if (name in values) return values[name];
  if (schema.$ref) {
    return buildValue(
      name,
      openApi.components.schemas[schema.$ref.split('/').at(-1)],
      values,
    );
  }
  if (schema.anyOf) return buildValue(name, schema.anyOf[0], values);
  if (schema.enum) return schema.enum[0];
  if (schema.items) return [buildValue(name, schema.items, values)];
  if (schema.properties) {
    return mapValues(schema.properties, (property, key) =>
      buildValue(key, property, values),
    );
  }
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number')
    return schema.minimum ?? 1;
  if (schema.format === 'date') return '2027-07-21';
  if (schema.format === 'date-time') return '2027-03-02T04:30:00Z';
  return /phone$/i.test(name) ? '98765 43210' : 'Dal Lake at dawn';
}

function buildParameters({ parameters = [] }, location: string, values) {
  return Object.fromEntries(
    parameters
      .filter((parameter) => parameter.in === location)
      .map(({ name, schema }) => [name, buildValue(name, schema, values)]),
  );
}

function buildApiRequest(records, path: string, method: string, operation) {
  const values = {
    client: path.startsWith('/staff') ? records.staff : records.traveller,
    id: buildIdsByResource(records)[path.match(/([\w-]+)\/{id}/)?.[1]],
    ...buildFieldValues(records),
    ...buildOverridesByOperation(records)[operation.operationId],
  };
  const content = operation.requestBody?.content ?? {};
  const bodySchema = content['application/json']?.schema;
  return {
    name: operation.operationId,
    method: method.toUpperCase(),
    path,
    token: values.client.token,
    contentType: Object.keys(content)[0],
    params: buildParameters(operation, 'path', values),
    query: buildParameters(operation, 'query', values),
    headers: buildParameters(operation, 'header', values),
    body: bodySchema && buildValue('body', bodySchema, values),
  };
}

/** The routes that openapi.json does not describe. */
function listPageRequests({
  quotation,
  departure,
  payment,
  share,
  newTraveller,
}) {
  const checkout = { token: payment.checkoutUrl.split('/').at(-1) };
  const link = { token: share.url.split('/').at(-1) };
  const quote = { token: quotation.url.split('/').at(-1) };
  const form = {
    method: 'POST',
    contentType: 'application/x-www-form-urlencoded',
  };
  return [
    { path: '/terms' },
    { path: '/privacy' },
    { path: '/delete-account' },
    {
      path: '/delete-account',
      ...form,
      body: { email: newTraveller.user.email },
    },
    { path: '/trips/{id}', params: { id: departure.packageId } },
    { path: '/static/{file}', params: { file: 'page.css' } },
    { path: '/pay/{token}', params: link, query: { result: 'failed' } },
    {
      path: '/pay/{token}',
      params: link,
      ...form,
      body: { payerName: 'Kabir Bhat', amountPaise: share.amountPaise },
    },
    { path: '/quote/{token}', params: quote },
    {
      path: '/quote/{token}',
      params: quote,
      ...form,
      body: {
        optionIndex: 0,
        version: '1-520000',
        names: 'Neha Sethi',
        ages: 30,
      },
    },
    { path: '/quote/{token}/release', params: quote, method: 'POST' },
    { path: '/checkout/{token}', params: checkout },
    { path: '/checkout/{token}/result', params: checkout },
    {
      path: '/checkout/{token}/callback',
      params: checkout,
      ...form,
      body: { status: 'failed' },
    },
    { path: '/webhooks/payments', ...form, body: { event: 'unknown' } },
  ].map(({ method = 'GET', ...request }) => ({
    name: `${method} ${request.path}`,
    method,
    ...request,
  }));
}

/** One request that succeeds for each HTTP operation and each page. */
export function listValidRequests(records) {
  const apiRequests = Object.entries(openApi.paths)
    .filter(([path]) => path !== '/ws')
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) =>
        buildApiRequest(records, path, method, operation),
      ),
    );
  return [...apiRequests, ...listPageRequests(records)];
}
