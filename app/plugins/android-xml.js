const {mkdir, writeFile} = require('node:fs/promises');
const {join} = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

function withApplicationAttributes(config, attributes) {
  return withAndroidManifest(config, mod => {
    const {getMainApplicationOrThrow} = AndroidConfig.Manifest;
    Object.assign(getMainApplicationOrThrow(mod.modResults).$, attributes);
    return mod;
  });
}

/** Writes `res/xml/<name>.xml`, and points an application attribute at it. */
function withXmlResource(config, {attribute, name, xml}) {
  withApplicationAttributes(config, {[attribute]: `@xml/${name}`});
  return withDangerousMod(config, [
    'android',
    async mod => {
      const root = mod.modRequest.platformProjectRoot;
      const folder = join(root, 'app/src/main/res/xml');
      await mkdir(folder, {recursive: true});
      await writeFile(join(folder, `${name}.xml`), `${xml()}\n`);
      return mod;
    },
  ]);
}

module.exports = {withApplicationAttributes, withXmlResource};
