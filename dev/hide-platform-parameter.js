const diagnosticsChannel = require('node:diagnostics_channel');

function removePlatformParameter({ request }) {
  if (request.headers.accept?.includes('text/html')) {
    const url = new URL(request.url, 'http://localhost');
    url.searchParams.delete('platform');
    request.url = url.pathname + url.search;
  }
}

/**
 * Expo's server answers any URL with `platform=android|ios` with a native manifest, ahead of Metro's
 * middleware. The preview reads that parameter in the browser, so page requests drop it on arrival.
 */
function hidePlatformParameterFromExpo() {
  diagnosticsChannel.subscribe('http.server.request.start', removePlatformParameter);
}

module.exports = { hidePlatformParameterFromExpo };
