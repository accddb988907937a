const { spawnSync } = require('node:child_process');

const { error, status } = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import flask_cors']);

if (error) {
  console.error('Poetry is not on PATH. Install Poetry 2.2 or later, for example with: pipx install poetry');
  process.exitCode = 1;
} else if (status !== 0) {
  console.error("The server's packages are missing. Run: poetry -C server install");
  process.exitCode = 1;
}
