import { createTemporaryDirectory, removeDirectory } from '@test/audio/temporaryDirectory'
import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { MODULE_DIRECTORY, PROJECT_DIRECTORY, readFiles } from './engineModule'

const outputDirectory = createTemporaryDirectory()
afterAll(() => removeDirectory(outputDirectory))

it('the committed Nitro code equals the output of `npm run generate:nitro`', () => {
  const nitrogenPath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/nitrogen')

  execFileSync(nitrogenPath, ['--out', outputDirectory], { cwd: MODULE_DIRECTORY })

  expect(readFiles(path.join(MODULE_DIRECTORY, 'nitrogen/generated'))).toEqual(
    readFiles(outputDirectory),
  )
})
