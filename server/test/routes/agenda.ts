export const ROUTES = [{ route: 'GET /events', role: 'anyone' }];
