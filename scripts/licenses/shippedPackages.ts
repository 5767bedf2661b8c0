import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface Manifest {
  name: string;
  version: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

export interface InstalledPackage extends Manifest {
  directory: string;
}

/**
 * Build tools and type declarations that libraries list as runtime dependencies. A tool that is missing here
 * only adds needless entries to the list.
 */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(commander|expo-build-properties|expo-modules-autolinking|metro-source-map|xml2js|yargs)$/,
];

function readPackage(directory: string): InstalledPackage {
  const manifest = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
  return { ...manifest, directory };
}

/** Lists the project's runtime dependencies and theirs in turn, each version once, ordered by name. */
export function listShippedPackages(projectDirectory: string): InstalledPackage[] {
  const packagesById = new Map<string, InstalledPackage>();

  function addDependencies({ dependencies = {}, directory }: InstalledPackage): void {
    for (const name of Object.keys(dependencies)) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;

      const dependency = readPackage(findPackageDirectory(name, directory));
      const id = `${name}@${dependency.version}`;
      if (packagesById.has(id)) continue;

      packagesById.set(id, dependency);
      addDependencies(dependency);
    }
  }

  addDependencies(readPackage(projectDirectory));
  return [...packagesById.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

/** `require.resolve` cannot find a package whose `exports` omit package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;

  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) throw new Error(`Package "${name}" is not installed`);
  return findPackageDirectory(name, parentDirectory);
}
