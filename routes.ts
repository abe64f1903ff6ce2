/** The route modules. require.context is Metro's, so the Jest tests replace this file. */
export const routeContext = require.context("./app", true, /\.tsx$/);
