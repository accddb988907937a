// Writes the server's OpenAPI file and the app's types and input limits. With --check, only compares them.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');

const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems', 'pattern'];

/** Returns the limits of each field, so that forms do not declare them again. */
function extractLimits(schemas) {
  const limits = {};
  for (const [schemaName, schema] of Object.entries(schemas)) {
    for (const [fieldName, field] of Object.entries(schema.properties ?? {})) {
      const keywords = Object.entries(field.anyOf?.[0] ?? field);
      const fieldLimits = keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
      if (fieldLimits.length > 0) (limits[schemaName] ??= {})[fieldName] = Object.fromEntries(fieldLimits);
    }
  }
  return limits;
}

async function generateApiFiles() {
  const { default: generateTypes, astToString, COMMENT_HEADER } = await import('openapi-typescript');
  const poetryArguments = ['-C', 'server', 'run', 'python', '-m', 'porchlight.api.openapi'];
  const documentText = execFileSync('poetry', poetryArguments, { encoding: 'utf8' });
  const document = JSON.parse(documentText);
  const contents = {
    'server/openapi.json': documentText,
    'src/api/limits.json': `${JSON.stringify(extractLimits(document.components.schemas), null, 2)}\n`,
    'src/api/schema.d.ts':
      COMMENT_HEADER + astToString(await generateTypes(document, { defaultNonNullable: false })),
  };

  for (const [filePath, content] of Object.entries(contents)) {
    if (!process.argv.includes('--check')) {
      fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, 'utf8') !== content) {
      console.error(`${filePath} does not match the server's routes; run npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

generateApiFiles();
