import fs from 'node:fs'
import path from 'node:path'
import { PROJECT_ROOT } from '../exportBundles'
import { readStandardText, type Library } from './Library'
import { splitLicenseFile, type LicenseParts } from './licenseText'

interface PackageManifest {
  name: string
  version: string
  license: string
  author?: string | { name: string }
  dependencies?: Record<string, string>
}

const PACKAGE_DIRECTORY_PATTERN = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/
const LICENSE_FILE_PATTERN = /^licen[sc]e(\.md|\.txt|-mit)?$/i

function readManifest(directory: string): PackageManifest {
  return JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'))
}

function readLicense(directory: string, manifest: PackageManifest): LicenseParts {
  const fileName = fs.readdirSync(directory).find(name => LICENSE_FILE_PATTERN.test(name))
  if (fileName) return splitLicenseFile(fs.readFileSync(path.join(directory, fileName), 'utf8'))
  if (manifest.license !== 'MIT') {
    throw new Error(`${manifest.name} has no license file, and its license is ${manifest.license}`)
  }
  const author = typeof manifest.author === 'object' ? manifest.author.name : manifest.author
  return { notice: author ? `Copyright (c) ${author}` : '', text: readStandardText('MIT') }
}

function readPackage(packageDirectory: string): Library {
  const directory = path.join(PROJECT_ROOT, packageDirectory)
  const manifest = readManifest(directory)
  const { name, version, license } = manifest
  const url = `https://www.npmjs.com/package/${name}`
  return { name, version, license, url, ...readLicense(directory, manifest) }
}

/**
 * The app's direct dependencies, which may ship native code only, and every package with a file in
 * `bundledPaths`. The full dependency tree would add hundreds of build tools that never ship.
 */
export function listNpmLibraries(bundledPaths: string[]): Library[] {
  const dependencyNames = Object.keys(readManifest(PROJECT_ROOT).dependencies ?? {})
  const packageDirectories = new Set([
    ...dependencyNames.map(name => `node_modules/${name}`),
    ...bundledPaths.flatMap(file => PACKAGE_DIRECTORY_PATTERN.exec(file)?.[0] ?? []),
  ])
  const libraries = [...packageDirectories].map(readPackage)
  const librariesById = new Map(libraries.map(item => [`${item.name} ${item.version}`, item]))
  return [...librariesById].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, library]) => library)
}
