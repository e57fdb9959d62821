import { setTimeout as pause } from 'node:timers/promises';

import { emailSchema } from '@feenote/domain/api/text';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { mailLinks } from './links.ts';
import { SentPage } from './pages/SentPage.tsx';
import { StartPage } from './pages/StartPage.tsx';
import { START_PATH } from './paths.ts';
import { fingerprint } from '../accounts/secrets.ts';
import type { Parts } from '../context.ts';
import { HTML_PAGE, REDIRECT } from '../http/answers.ts';
import type { Routes } from '../http/routes.ts';
import { sendPage } from '../pages/send-page.ts';

const ASKS_IN_HOUR = { forAddress: 5, fromNetwork: 30 };
const TOO_OFTEN = 'Too many links were asked for. Use one that was sent, or try again in an hour.';

// Far longer than queueing mail takes, so a known address is answered no later than an unknown one.
const ANSWER_MILLISECONDS = 250;

const formSchema = z.object({ email: z.string() });

export function startRoutes(routes: Routes, parts: Parts): void {
  const isTooOften = createLimiter(routes);

  routes.get('/', {
    schema: { summary: 'Show the form that asks for a deletion link', response: HTML_PAGE },
    handler: (_request, reply) => sendPage(reply, <StartPage />),
  });
  routes.get('/sent', {
    schema: { summary: 'Say that any deletion links are on their way', response: HTML_PAGE },
    handler: (_request, reply) => sendPage(reply, <SentPage />),
  });

  routes.post('/', {
    schema: {
      summary: 'Mail deletion links, if the address is a member’s or a client’s',
      body: formSchema,
      response: REDIRECT,
    },
    handler: async (request, reply) => {
      const typed = request.body.email;
      const { data: email, error } = emailSchema.safeParse(typed);
      if (error) {
        const page = <StartPage email={typed} error={error.issues[0]?.message} />;
        return sendPage(reply.code(422), page);
      }
      if (await isTooOften(request)) {
        return sendPage(reply.code(429), <StartPage email={typed} error={TOO_OFTEN} />);
      }
      const answerTime = pause(ANSWER_MILLISECONDS);
      parts.database.transaction(() => mailLinks(parts, email));
      await answerTime;
      return reply.redirect(`${START_PATH}/sent`, 303);
    },
  });
}

/** Counts known and unknown addresses alike, so that a refusal tells nothing either. */
function createLimiter(routes: Routes): (request: FastifyRequest) => Promise<boolean> {
  const limits = [
    routes.createRateLimit({ max: ASKS_IN_HOUR.fromNetwork, timeWindow: '1 hour' }),
    routes.createRateLimit({
      max: ASKS_IN_HOUR.forAddress,
      timeWindow: '1 hour',
      keyGenerator: ({ body }) => fingerprint(emailSchema.parse(formSchema.parse(body).email)),
    }),
  ];
  return async (request) => {
    for (const count of limits) {
      const usage = await count(request);
      if (!usage.isAllowed && usage.isExceeded) return true;
    }
    return false;
  };
}
