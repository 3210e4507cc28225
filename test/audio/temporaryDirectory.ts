import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** The caller removes it, as a rule with `afterAll(() => removeDirectory(directory))`. */
export function createTemporaryDirectory(): string {
  return mkdtempSync(join(tmpdir(), 'soundwright-test-'))
}

export function removeDirectory(directory: string): void {
  rmSync(directory, { recursive: true, force: true })
}
