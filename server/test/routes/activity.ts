import { addCase, logTime } from '@feenote/dev/testing/builders';

export const ROUTES = [
  {
    route: 'GET /activity/:kind/:id',
    role: 'owner',
    record: async (admin) => logTime(admin, { caseId: (await addCase(admin)).id }),
    url: ({ id }) => `/activity/timeEntry/${id}`,
  },
];
