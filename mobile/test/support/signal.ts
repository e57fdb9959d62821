import { once } from 'node:events';
import http from 'node:http';

/**
 * The way from one phone to the server. Its `fate` decides each request: `pass`, `loseRequest`,
 * `loseReply` or `hotelPage`. A fate that returns a promise holds the request until then.
 */
export async function startSignal(serverUrl) {
  const signal = { url: '', fate: () => 'pass', requests: [], stop };

  const proxy = http.createServer(async (request, response) => {
    const call = `${request.method} ${request.url.split('?')[0]}`;
    signal.requests.push(call);
    const fate = await signal.fate(call);

    if (fate === 'loseRequest') return response.destroy();
    if (fate === 'hotelPage') return response.setHeader('content-type', 'text/html').end('Welcome');

    const { method, headers } = request;
    const onward = http.request(serverUrl + request.url, { method, headers }, (reply) => {
      if (fate === 'loseReply') return reply.resume().on('end', () => response.destroy());
      reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    request.pipe(onward).on('error', () => response.destroy());
  });

  function stop() {
    proxy.close();
    proxy.closeAllConnections();
  }

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  signal.url = `http://127.0.0.1:${proxy.address().port}`;
  return signal;
}
