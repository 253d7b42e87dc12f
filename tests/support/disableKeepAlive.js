// The emulators close an idle connection after 5 s. A worker that was busy meanwhile would reuse it
// and fail with "other side closed".
const nodeFetch = global.fetch;

global.fetch = (resource, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(resource, { ...options, headers });
};
