const {readFileSync} = require('node:fs');
const {dirname, join} = require('node:path');
const {parseSync, types} = require('@babel/core');

const parsed = new Map();

function statementsOf(file) {
  if (!parsed.has(file)) {
    const {program} = parseSync(readFileSync(file, 'utf8'), {
      configFile: false,
      babelrc: false,
    });
    parsed.set(file, program.body);
  }
  return parsed.get(file);
}

/** A relative file, or a package's ES module build. */
function fileOf(source, importer) {
  const paths = [dirname(importer)];
  if (source.startsWith('.')) return require.resolve(source, {paths});
  const manifest = require.resolve(`${source}/package.json`, {paths});
  const {module: entry, main} = require(manifest);
  return require.resolve(join(dirname(manifest), entry ?? main));
}

/** An import or export that declares nothing, and is not there for its effect. */
const passesNamesOn = node =>
  types.isExportAllDeclaration(node) || node.specifiers?.length > 0;

function declares(node, name) {
  if (!types.isExportNamedDeclaration(node)) return false;
  return node.declaration
    ? name in types.getOuterBindingIdentifiers(node.declaration)
    : node.specifiers.some(({exported}) => exported.name === name);
}

/** Where an index gets the name that `node` exports; `*` is a whole module. */
function originOf(node, name, statements) {
  const {local} = node.specifiers.find(one => one.exported.name === name);
  if (node.source) return {source: node.source.value, name: local?.name ?? '*'};
  for (const {source, specifiers = []} of statements) {
    const bound = specifiers.find(
      one => !one.exported && one.local.name === local.name,
    );
    if (!bound) continue;
    const whole = types.isImportNamespaceSpecifier(bound) ? '*' : 'default';
    return {source: source.value, name: bound.imported?.name ?? whole};
  }
}

/**
 * The file and name behind an import, or undefined if there is no such export.
 * Only a file that does nothing but pass names on is ever skipped.
 */
function findExport({source, name}, importer) {
  const file = fileOf(source, importer);
  if (name === '*' || name === 'default') return {file, name};
  const statements = statementsOf(file);
  const isIndex = statements.every(passesNamesOn);
  const node = statements.find(one => declares(one, name));
  if (node) {
    return isIndex
      ? findExport(originOf(node, name, statements), file)
      : {file, name};
  }
  const found = statements
    .filter(one => types.isExportAllDeclaration(one))
    .map(one => findExport({source: one.source.value, name}, file))
    .find(Boolean);
  return found && (isIndex ? found : {file, name});
}

module.exports = {findExport};
