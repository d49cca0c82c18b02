const FORMAT_VERSION = 1;

export function serializeDocument(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Returns the data in `text`; throws unless it is JSON of the current version that matches the yup
 * `schema`.
 */
export function parseDocument(text, schema) {
  const { version, data } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`version must be ${FORMAT_VERSION}, received ${version}`);
  }
  return schema.required().validateSync(data, { strict: true });
}
