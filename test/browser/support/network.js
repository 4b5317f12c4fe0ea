// `route` is an API path such as '/listings', or a RegExp for the path. Queries are ignored.
function matchRoute(route) {
  return ({ pathname }) => (route instanceof RegExp ? route.test(pathname) : pathname === route);
}

/** Leaves requests to `route` unanswered, which shows the loading state. */
export function holdRequests(page, route) {
  return page.route(matchRoute(route), () => {});
}

/** Answers requests to `route` with an API error, which shows the error state. */
export function failRequests(page, route, { status = 500, code = 'server_error' } = {}) {
  return page.route(matchRoute(route), (request) =>
    request.fulfill({ status, json: { code, message: code } }),
  );
}

/** Ends `holdRequests` and `failRequests` for further requests. */
export function restoreRequests(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

export function setOffline(page, isOffline = true) {
  return page.context().setOffline(isOffline);
}
