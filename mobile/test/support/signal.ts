import { once } from 'node:events';
import http from 'node:http';

const SERVER_ERROR = JSON.stringify({ code: 'server_error', message: 'Something went wrong.' });
const DISK_FULL = JSON.stringify({ code: 'disk_full', message: 'The server’s disk is full.' });

const STRAY_ANSWERS = {
  hotelPage: [200, 'text/html', 'Welcome'],
  hotelSignIn: [401, 'text/html', 'Enter your room number'],
  badGateway: [502, 'text/html', 'Bad gateway'],
  serverError: [500, 'application/json', SERVER_ERROR],
  diskFull: [507, 'application/json', DISK_FULL],
};

/** A fate that answers in the server's place, for a state that the dev server is never in. */
export function answerOf(body) {
  return [200, 'application/json', JSON.stringify(body)];
}

/**
 * The way from one phone to the server. Its `fate` decides each request: `pass`, `loseRequest`,
 * `loseReply` or one of the stray answers. A fate that returns a promise holds the request until then.
 */
export async function startSignal(serverUrl) {
  const signal = {
    url: '',
    fate: () => 'pass',
    requests: [],
    befall,
    hold,
    holdAllDuring,
    count,
    stop,
  };

  const proxy = http.createServer(async (request, response) => {
    const call = `${request.method} ${request.url.split('?')[0]}`;
    signal.requests.push(call);
    const fate = await signal.fate(call);

    if (fate === 'loseRequest') return response.destroy();
    const answer = Array.isArray(fate) ? fate : STRAY_ANSWERS[fate];
    if (answer) {
      const [status, type, body] = answer;
      return response.writeHead(status, { 'content-type': type }).end(body);
    }

    const { method, headers } = request;
    const onward = http.request(serverUrl + request.url, { method, headers }, (reply) => {
      if (fate === 'loseReply') return reply.resume().on('end', () => response.destroy());
      reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    request.pipe(onward).on('error', () => response.destroy());
  });

  /** Gives every such call, say `POST /sync`, this fate. The others pass. */
  function befall(call, fate) {
    signal.fate = (other) => (other === call ? fate : 'pass');
  }

  /** Waits for the next such call, and holds it. Returns the function that lets it go on. */
  function hold(call) {
    return new Promise((onHeld) => {
      signal.fate = (other) => {
        if (other !== call) return 'pass';
        signal.fate = () => 'pass';
        return new Promise((decide) => onHeld(() => decide('pass')));
      };
    });
  }

  /** Keeps a request in the background from bringing news before these steps are done. */
  async function holdAllDuring(steps) {
    const done = steps();
    signal.fate = () => done.then(() => 'pass');
    await done;
  }

  function count(call) {
    return signal.requests.filter((other) => other === call).length;
  }

  function stop() {
    proxy.close();
    proxy.closeAllConnections();
  }

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  signal.url = `http://127.0.0.1:${proxy.address().port}`;
  return signal;
}
