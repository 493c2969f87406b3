import { mapValues } from 'es-toolkit';

function encodeValue(value: unknown) {
  const text =
    typeof value === 'string' ? value : JSON.stringify(value ?? null);
  return encodeURIComponent(text.toWellFormed());
}

/** An array becomes a repeated parameter. */
function encodeParameters(parameters = {}) {
  return Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) =>
      [value].flat().map((item) => `${name}=${encodeValue(item)}`),
    )
    .join('&');
}

export function encodeRequest({
  method,
  path,
  token,
  contentType = 'application/json',
  params,
  query,
  headers = {},
  body,
  rawBody,
}) {
  const encodeBody =
    contentType === 'application/json' ? JSON.stringify : encodeParameters;
  const pathname = path.replace(/{(\w+)}/g, (_match, name) =>
    encodeValue(params[name]),
  );
  return {
    path: `${pathname}?${encodeParameters(query)}`,
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': contentType,
      ...mapValues(headers, encodeValue),
    },
    body: rawBody ?? (body && encodeBody(body)),
  };
}
