import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/**
 * The stand-ins need the dev server's address before it listens. Holding its port meanwhile keeps
 * them, and other tests' servers, from being given the same one. Port 0 is any free port.
 */
export async function holdPort(
  host: string,
  port = 0,
): Promise<{ port: number; release: () => void }> {
  const holder = createServer((socket) => socket.destroy());
  await once(holder.listen(port, host), 'listening');
  return { port: (holder.address() as AddressInfo).port, release: () => holder.close() };
}
