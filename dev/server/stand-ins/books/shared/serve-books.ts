import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { serveOnLoopback } from '../../loopback.ts';
import type { ApiCall, BooksStandIn, Fate } from '../books-stand-in.ts';

/** What differs between the providers. */
interface Particulars extends Pick<BooksStandIn, 'addCompany' | 'companies'> {
  appAt: (url: string) => BooksStandIn['app'];
  now: () => Date;
  /** Called after each request that may have changed the state. */
  save: () => void;
  subjectOf: (request: FastifyRequest) => ApiCall['subject'];
  /** Sends the provider's own 429. */
  throttle: (reply: FastifyReply) => void;
  /** Sends the provider's own 5xx. */
  fail: (reply: FastifyReply) => void;
  /** `consentedIds` gives the companies that pressing Allow covers, and uses `nextConsent` up. */
  routes: (api: FastifyInstance, consentedIds: () => string[]) => void;
}

export async function serveBooks(particulars: Particulars): Promise<BooksStandIn> {
  const { appAt, addCompany, companies, routes } = particulars;
  const { url, stop } = await serveOnLoopback((api) => {
    addFates(api, particulars, standIn);
    routes(api, consentedIds);
  });

  function consentedIds(): string[] {
    const consented = standIn.nextConsent ?? [addCompany()];
    standIn.nextConsent = null;
    return consented.map((company) => company.id);
  }

  const standIn: BooksStandIn = {
    app: appAt(url),
    url,
    nextConsent: null,
    addCompany,
    companies,
    fate: () => 'pass',
    calls: [],
    stop,
  };
  return standIn;
}

function addFates(api: FastifyInstance, particulars: Particulars, standIn: BooksStandIn): void {
  const underWay = new WeakMap<FastifyRequest, { call: ApiCall; fate: Fate }>();

  api.addHook('preValidation', (request, reply, done) => {
    if (request.url.startsWith('/dev/')) return done();
    const call = describeCall(request, particulars);
    const fate = standIn.fate(call);
    underWay.set(request, { call, fate });
    if (fate === 'throttle' || fate === 'fail') particulars[fate](reply);
    else if (fate !== 'hang') done();
  });

  api.addHook('onSend', (request, reply, _body, done) => {
    const { call, fate } = underWay.get(request) ?? {};
    if (request.method !== 'GET') particulars.save();
    if (call) standIn.calls.push({ ...call, status: reply.statusCode });
    if (fate === 'loseReply') request.socket.destroy();
    done();
  });
}

function describeCall(request: FastifyRequest, { subjectOf, now }: Particulars): ApiCall {
  const { method, url } = request;
  return { method, path: url, subject: subjectOf(request), isWrite: method !== 'GET', at: now() };
}
