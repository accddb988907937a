// Stops a production bundle that has no server address or one without TLS. The configuration is in app.json.

function requireUrl(variableName, url, scheme) {
  if (!url.startsWith(`${scheme}://`) || !URL.canParse(url)) {
    throw new Error(`${variableName} must be a URL with the scheme ${scheme} in production, got "${url}"`);
  }
}

module.exports = ({ config }) => {
  const { NODE_ENV, EXPO_PUBLIC_API_URL = '', EXPO_PUBLIC_SOCKET_URL } = process.env;
  if (NODE_ENV === 'production') {
    requireUrl('EXPO_PUBLIC_API_URL', EXPO_PUBLIC_API_URL, 'https');
    if (EXPO_PUBLIC_SOCKET_URL) requireUrl('EXPO_PUBLIC_SOCKET_URL', EXPO_PUBLIC_SOCKET_URL, 'wss');
  }
  return config;
};
