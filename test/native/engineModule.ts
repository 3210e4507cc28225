import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/audio-engine')

/** Returns the text of every file under `directory`, keyed by its relative path. */
export function readFiles(directory: string): Record<string, string> {
  const filePaths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
  return Object.fromEntries(
    filePaths.map(filePath => [path.relative(directory, filePath), readFileSync(filePath, 'utf8')]),
  )
}

/** Returns the first capture group of each match of a global `pattern`. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1])
}
