import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { PROJECT_ROOT, runExpo } from '../../scripts/exportBundles'

const COPIED_PATHS = ['app.json', 'package.json', 'plugins', 'src/assets']
const LINKED_PATHS = ['node_modules', 'modules']

/** Runs `expo prebuild` in a temporary copy of the project, and returns the copy's root. */
export function generateNativeProjects() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'soundwright-prebuild-'))
  for (const entry of COPIED_PATHS) {
    fs.cpSync(path.join(PROJECT_ROOT, entry), path.join(root, entry), { recursive: true })
  }
  for (const entry of LINKED_PATHS) {
    fs.symlinkSync(path.join(PROJECT_ROOT, entry), path.join(root, entry))
  }
  runExpo(['prebuild', '--no-install'], root)
  return root
}
