const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

/** The modules of a folder, with a platform's twin counted as the module itself. */
function modulesIn(folder) {
  const directory = path.join(ROOT, folder);
  if (!fs.existsSync(directory)) return [];
  return fs.readdirSync(directory).map((file) => file.split('.')[0]);
}

/** Maps each adapter that has a namesake in the folder to that module's path, less its extension. */
function standInsFrom(folder, names) {
  const adapters = modulesIn('services/device');
  const offered = modulesIn(folder).filter((name) => adapters.includes(name));
  const missing = names?.find((name) => !offered.includes(name));
  if (missing) throw new Error(`${folder}/ has no stand-in for an adapter named "${missing}"`);
  return Object.fromEntries(
    (names ?? offered).map((name) => [`@/services/device/${name}`, path.join(ROOT, folder, name)]),
  );
}

/** The stand-ins that the build's settings ask for. With neither setting there are none. */
const standInsChosenBy = ({ RIBBONBOOK_DEMO, RIBBONBOOK_FAKES = '' }) => ({
  ...(RIBBONBOOK_DEMO === '1' && standInsFrom('dev/demo')),
  ...standInsFrom('dev/fakes', RIBBONBOOK_FAKES.match(/[^,\s]+/g) ?? []),
});

module.exports = { standInsChosenBy, standInsFrom };
