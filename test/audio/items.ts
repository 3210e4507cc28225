import type { AudioEngine, EngineItem, RunResult } from '@app/engine/AudioEngine'
import type { JobParams, SourceFile, ToolId } from '@app/lib/models'
import { resolveOutputAudio } from '@app/lib/outputAudio'
import { createInitialParams } from '@app/lib/tools'
import { randomUUID } from 'node:crypto'
import { statSync } from 'node:fs'
import { basename, join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

/** A parameter that is omitted has the value that the tool's screen starts with. */
export type ItemSettings = { tool: ToolId } & Partial<JobParams>

export async function probeSource(engine: AudioEngine, path: string): Promise<SourceFile> {
  const uri = pathToFileURL(path).href
  return {
    ...(await engine.probe(uri)),
    id: randomUUID(),
    uri,
    originalName: basename(path),
    sizeBytes: statSync(path).size,
    probeErrorCode: null,
    probeError: null,
  }
}

/** An explicit `outputFormat` also applies to the tools that start on the source's format. */
export function createItem(
  { tool, ...overrides }: ItemSettings,
  sources: SourceFile[],
  outputDirectory: string,
): EngineItem {
  const params = {
    ...createInitialParams(tool, { defaultFormat: 'mp3', keepNames: false }),
    ...(overrides.outputFormat && { keepsSourceFormat: false }),
    ...overrides,
  }
  const { format } = resolveOutputAudio({ tool, params, sources })
  const outputUri = pathToFileURL(join(outputDirectory, `${randomUUID()}.${format}`)).href
  return { tool, params, sources, outputUri }
}

/** Probes `sourcePaths` and runs them as one item, into a new file in `outputDirectory`. */
export async function runItem(
  engine: AudioEngine,
  settings: ItemSettings,
  sourcePaths: string[],
  outputDirectory: string,
): Promise<RunResult & { outputPath: string }> {
  const sources = await Promise.all(sourcePaths.map(path => probeSource(engine, path)))
  const item = createItem(settings, sources, outputDirectory)
  return { ...(await engine.run(item, () => {})), outputPath: fileURLToPath(item.outputUri) }
}
