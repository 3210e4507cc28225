import type { JobParams, ToolId } from '@app/lib/models'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { parseJobParams } from './parseJobParams'

export interface JobCommand {
  tool: ToolId
  changes: Partial<JobParams>
  sourcePaths: string[]
  outputDirectory: string
  workspaceDirectory: string | null
}

const USAGE =
  'usage: dev:job --params JSON --output-directory DIRECTORY [--workspace-directory DIRECTORY] FILE...'

/** Resolves relative paths against `baseDirectory`. */
export function parseArguments(args: string[], baseDirectory: string): JobCommand {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      params: { type: 'string' },
      'output-directory': { type: 'string' },
      'workspace-directory': { type: 'string' },
    },
  })
  const { params, 'output-directory': output, 'workspace-directory': workspace } = values
  if (!params || !output || positionals.length === 0) throw new Error(USAGE)
  return {
    ...parseJobParams(params),
    sourcePaths: positionals.map(sourcePath => path.resolve(baseDirectory, sourcePath)),
    outputDirectory: path.resolve(baseDirectory, output),
    workspaceDirectory: workspace ? path.resolve(baseDirectory, workspace) : null,
  }
}
