// Runs before the other scripts, so that a fresh copy of the project needs only Node.
const { execSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');

const { dependencies, devDependencies } = require('../package.json');

function isInstalled([name, version]) {
  const manifest = `node_modules/${name}/package.json`;
  return existsSync(manifest) && JSON.parse(readFileSync(manifest, 'utf8')).version === version;
}

// npm writes its own record last, so an interrupted install lacks it.
const isWhole =
  existsSync('node_modules/.package-lock.json') &&
  Object.entries({ ...dependencies, ...devDependencies }).every(isInstalled);

if (!isWhole) {
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  console.log('Installing packages. This takes a few minutes, once.');
  execSync(`npm ${command} --include=dev --no-audit --no-fund --loglevel=error`, {
    stdio: 'inherit',
  });
}
