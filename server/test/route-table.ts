const features = Object.values(import.meta.glob('./routes/*.ts', { eager: true }));

/** The routes that need no token. */
export const OPEN_ROUTES = features.flatMap((feature) => feature.OPEN_ROUTES ?? []);

/**
 * Every route behind sign-in. `record` makes what the call is about, which is its `:id` or is handed
 * to `body`. `logs` is the activity row that it writes. The role `owner` takes in admins.
 * `prepare` first readies the server's stand-ins.
 */
export const ROUTES = features.flatMap((feature) => feature.ROUTES);

/** A valid request for a row, about new records of this admin's firm. */
export async function requestFor(
  { route, prepare, record, url, body, file, params },
  owner,
  server,
) {
  const [method, path] = route.split(' ');
  prepare?.(server);
  const subject = await record?.(owner);
  return {
    method,
    url: url?.(subject) ?? path.replace(':id', subject?.id),
    params,
    data: file ?? (await body?.(subject, owner)),
  };
}
