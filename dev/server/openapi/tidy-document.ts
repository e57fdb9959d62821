import { STATUS_CODES } from 'node:http';

import { cloneDeepWith, mapValues, pickBy } from 'es-toolkit';

/** Mends what the generator leaves unhelpful. */
export function tidyDocument<Document>(document: Document): Document {
  return withNamedStatuses(withoutUnusedSchemas(document));
}

/** The generator calls every answer "Default Response". */
function withNamedStatuses<Document>(document: Document): Document {
  return replaceEach(document, 'responses', (responses) =>
    mapValues(responses, (response, status) => ({
      ...response,
      description: STATUS_CODES[status] ?? 'A refusal or a failure',
    })),
  );
}

/** Each shared schema comes in two forms, for requests and for answers, and most need only one. */
function withoutUnusedSchemas<Document>(document: Document): Document {
  const text = JSON.stringify(document);
  const pruned = replaceEach(document, 'schemas', (schemas) =>
    pickBy(schemas, (_schema, name) => text.includes(`"#/components/schemas/${name}"`)),
  );
  // A schema that went may have been the last to refer to another.
  return JSON.stringify(pruned) === text ? document : withoutUnusedSchemas(pruned);
}

function replaceEach<Document>(
  document: Document,
  section: string,
  replace: (entries: Record<string, object>) => object,
): Document {
  return cloneDeepWith(document, (value: Record<string, object>, key) =>
    key === section ? replace(value) : undefined,
  );
}
