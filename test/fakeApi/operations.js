import { readFileSync } from 'node:fs';

import { load as loadYaml } from 'js-yaml';

import * as schemas from '../../src/api/generated/schemas';

const { paths } = loadYaml(readFileSync(require.resolve('../../server/openapi.yaml'), 'utf8'));

function createOperation(path, method, { operationId }) {
  const schemaPrefix = operationId[0].toUpperCase() + operationId.slice(1);
  return {
    operationId,
    method,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    bodySchema: schemas[`${schemaPrefix}Body`],
    responseSchema: schemas[`${schemaPrefix}Response`],
  };
}

// Paths without parameters go first, so that `/listings/map` is not read as a listing id.
const operations = Object.keys(paths)
  .sort((first, second) => first.includes('{') - second.includes('{'))
  .flatMap((path) =>
    Object.entries(paths[path]).map(([method, details]) => createOperation(path, method, details)),
  );

/** Returns the operation of the server's OpenAPI file that a request addresses. */
export function findOperation(method, path) {
  const operation = operations.find((entry) => entry.method === method && entry.pattern.test(path));
  if (!operation) throw new Error(`openapi.yaml has no operation for ${method} ${path}`);
  return { ...operation, params: { ...operation.pattern.exec(path).groups } };
}
