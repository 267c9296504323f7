/** The `config` of the routes behind an event's page, which needs no session. */
export const OPEN_PAGE = { access: 'view', public: true, readsSession: true };
