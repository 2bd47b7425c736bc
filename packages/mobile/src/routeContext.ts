/** Metro resolves this call at bundle time. The explicit path lets the dev entry, a separate Expo project, use these routes. */
export const routeContext = require.context('../app', true, /\.tsx$/);
