import fs from 'node:fs'
import path from 'node:path'
import { unwrapParagraphs, type LicenseParts } from './licenseText'

export interface Library extends LicenseParts {
  name: string
  /** Empty where the native build chooses the version. */
  version: string
  /** An SPDX expression. */
  license: string
  url: string
}

/** Reads the terms of a library that has no license file in node_modules. */
export function readStandardText(
  name: 'Apache-2.0' | 'LGPL-2.1' | 'MIT' | 'Xiph-BSD-3-Clause',
): string {
  return unwrapParagraphs(fs.readFileSync(path.join(__dirname, 'texts', `${name}.txt`), 'utf8'))
}
