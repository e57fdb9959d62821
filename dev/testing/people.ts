import axios from 'axios';
import { pick } from 'es-toolkit';

/** Calls the API with no token. Every status resolves, so that a test can assert on it. */
export function visitor(serverUrl, headers = {}) {
  return axios.create({
    baseURL: serverUrl,
    headers,
    proxy: false,
    // Stated, since the app's tests set axios's default to none.
    maxRedirects: 5,
    validateStatus: null,
    // axios would label a POST without a body as a form.
    transformRequest: [
      (body, sentHeaders) => {
        if (body === undefined) sentHeaders.setContentType(false);
        return body;
      },
      ...axios.defaults.transformRequest,
    ],
  });
}

/** A visitor who follows no redirect, which also makes axios much quicker. */
export function directVisitor(serverUrl, headers) {
  const client = visitor(serverUrl, headers);
  client.defaults.maxRedirects = 0;
  return client;
}

/** Calls the API as this person. Also carries their `id`, `email`, `password` and `tokens`. */
export async function signIn(serverUrl, login) {
  const { user, ...tokens } = await accepted(directVisitor(serverUrl).post('/auth/login', login));
  const client = directVisitor(serverUrl, { authorization: `Bearer ${tokens.accessToken}` });
  const calls = pick(client, ['get', 'post', 'put', 'patch', 'delete', 'request']);
  return { ...user, password: login.password, tokens, ...calls };
}

/** An empty USD firm, with its admin and its timekeeper signed in. */
export async function newFirm(serverUrl) {
  const logins = await accepted(directVisitor(serverUrl).post('/dev/firms'));
  const [admin, timekeeper] = await Promise.all([
    signIn(serverUrl, logins.admin),
    signIn(serverUrl, logins.timekeeper),
  ]);
  return { admin, timekeeper };
}

/** The body of a call that a test relies on to succeed. */
export async function accepted(call) {
  const { status, data, config } = await call;
  if (status >= 300) throw new Error(`${config.url} answered ${status}: ${JSON.stringify(data)}`);
  return data;
}

/** Where a reply leads that a test relies on to be a redirect. */
export function redirectOf({ status, headers, data, config }) {
  if (headers.location) return headers.location;
  throw new Error(`${config.baseURL}${config.url} answered ${status}: ${JSON.stringify(data)}`);
}
