// Fails if an exported production bundle contains a module of the dev entry or of the browser preview.
const fs = require('node:fs');

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|tests)\/|node_modules\/(react-native-web|react-dom)\//;

const { fileMetadata } = JSON.parse(fs.readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const { sources } = JSON.parse(fs.readFileSync(`dist/${fileMetadata[platform].bundle}.map`, 'utf8'));
  if (!sources.includes('/src/services/createNativeServices.ts')) {
    throw new Error(`The ${platform} source map does not list /src/services/createNativeServices.ts`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the browser preview`);
}
