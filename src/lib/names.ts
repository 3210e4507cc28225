import { format as formatDate } from 'date-fns/format'
import type { ToolId } from './models'

const MAX_FILE_NAME_BYTES = 255
const DEFAULT_BASE_NAME = 'audio'
/** An extension has a letter, so "Lecture 7.2" has none. */
const EXTENSION_PATTERN = /\.(?=\d*[a-z])([a-z\d]{1,5})$/i
/** Path separators, control characters and unpaired surrogates. */
const FORBIDDEN_CHARACTERS = /[/\\\p{Cc}\p{Cs}]/gu

export interface FileNameParts {
  baseName: string
  /** Follows `baseName` and is never shortened. */
  suffix: string
  extension: string
}

/** The extension is lower-case, and empty if there is none. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[1] ?? ''
  return { baseName: fileName.replace(EXTENSION_PATTERN, ''), extension: extension.toLowerCase() }
}

/** Leading dots go too, because they would hide the file. The result can be empty. */
export function sanitizeBaseName(baseName: string): string {
  return baseName
    .replace(/^[.\s]+/, '')
    .trimEnd()
    .replace(FORBIDDEN_CHARACTERS, '_')
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length
}

function truncateToBytes(text: string, maxBytes: number): string {
  let truncated = ''
  for (const character of text) {
    if (countBytes(truncated + character) > maxBytes) break
    truncated += character
  }
  return truncated
}

/** Shortens `baseName` so that the name fits the file system's limit. */
export function buildFileName({ baseName, suffix, extension }: FileNameParts): string {
  const ending = `${suffix}.${extension}`
  const safeBaseName = sanitizeBaseName(baseName) || DEFAULT_BASE_NAME
  return truncateToBytes(safeBaseName, MAX_FILE_NAME_BYTES - countBytes(ending)) + ending
}

/** Ignores letter case and Unicode form: iOS lists names decomposed, whatever was written. */
export function getNameKey(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase()
}

/** Adds " (2)", then " (3)" and so on, until the name differs from all of `existingNames`. */
export function resolveNameCollision(parts: FileNameParts, existingNames: string[]): string {
  const existingKeys = new Set(existingNames.map(getNameKey))
  let fileName = buildFileName(parts)
  for (let copyNumber = 2; existingKeys.has(getNameKey(fileName)); copyNumber++) {
    fileName = buildFileName({ ...parts, suffix: `${parts.suffix} (${copyNumber})` })
  }
  return fileName
}

export function createMergedBaseName(date: Date): string {
  return `merged_${formatDate(date, 'yyyyMMdd-HHmm')}`
}

export function getToolSuffix(tool: ToolId, keepNames: boolean): string {
  return keepNames || tool === 'merge' ? '' : `_${tool}`
}
