// A Babel plugin. Metro bundles all that a package's index exports, so each
// name is imported from its own file instead.
const {dirname, relative} = require('node:path');
const {findExport} = require('./find-export');

/** Little of these is used, and their files only export. */
const PACKAGES = /^(@sentry(-internal)?\/[\w-]+|gifted-charts-core)$/;

module.exports = function directImports({types}) {
  function redirect(statement, specifier, importer) {
    const source = statement.source.value;
    const side = types.isImportSpecifier(specifier) ? 'imported' : 'local';
    const {name} = specifier[side];
    const found = findExport({source, name}, importer);
    if (!found) throw new Error(`${source} does not export ${name}.`);
    const path = relative(dirname(importer), found.file).replaceAll('\\', '/');
    const whole = () =>
      specifier.exported
        ? types.exportNamespaceSpecifier(specifier.exported)
        : types.importNamespaceSpecifier(specifier.local);
    return {
      ...statement,
      // With no extension, Metro still finds a platform's own version.
      source: types.stringLiteral(`./${path.replace(/\.js$/, '')}`),
      specifiers: [
        found.name === '*'
          ? whole()
          : {...specifier, [side]: types.identifier(found.name)},
      ],
    };
  }

  const isType = node => [node.importKind, node.exportKind].includes('type');
  const isNamed = one =>
    (types.isImportSpecifier(one) || types.isExportSpecifier(one)) &&
    !isType(one);

  return {
    visitor: {
      'ImportDeclaration|ExportNamedDeclaration'(path, {filename}) {
        const {node} = path;
        const {source, specifiers} = node;
        if (!PACKAGES.test(source?.value) || isType(node)) return;
        if (specifiers.length === 0 || !specifiers.every(isNamed)) return;
        const direct = specifiers.map(one => redirect(node, one, filename));
        path.replaceWithMultiple(direct);
        path.scope.crawl();
      },
    },
  };
};
