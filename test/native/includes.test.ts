import { existsSync } from 'node:fs'
import path from 'node:path'
import { findMatches, MODULE_DIRECTORY, readFiles } from './engineModule'

// Xcode resolves any other quoted include through a case-insensitive map of every pod's headers,
// where "Error.hpp" can be another library's file.
it('every quoted include in cpp/core is relative to the including file', () => {
  const coreDirectory = path.join(MODULE_DIRECTORY, 'cpp/core')

  const unresolvedIncludes = Object.entries(readFiles(coreDirectory)).flatMap(([filePath, text]) =>
    findMatches(text, /^#include "(.+)"/gm)
      .filter(header => !existsSync(path.join(coreDirectory, path.dirname(filePath), header)))
      .map(header => `${filePath}: ${header}`),
  )

  expect(unresolvedIncludes).toEqual([])
})
