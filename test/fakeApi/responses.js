/** Throw it from a handler to answer with an error response. */
export class Refusal extends Error {
  constructor(status, code, fieldErrors) {
    super(code);
    this.status = status;
    this.body = { code, message: code, fieldErrors };
  }
}

export function createPage(results, extraFields) {
  return { results, nextCursor: null, ...extraFields };
}

export function findById(rows, id) {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Refusal(404, 'not_found');
  return row;
}
