/** The modules under `app/`, collected by Metro. */
export const APP_ROUTES = require.context('../../app');
