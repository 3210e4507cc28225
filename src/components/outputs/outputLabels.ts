import { formatSize } from '@app/lib/labels'
import type { OutputFile } from '@app/lib/models'
import { splitFileName } from '@app/lib/names'
import { formatDuration } from '@app/lib/timecodes'

export function getOutputTitle(output: OutputFile): string {
  return splitFileName(output.name).baseName
}

/** "M4A · 0:28 · 0.70 MB". */
export function describeOutput({ format, durationMs, sizeBytes }: OutputFile): string {
  return `${format.toUpperCase()} · ${formatDuration(durationMs)} · ${formatSize(sizeBytes)}`
}

/** "M4A · 0:28 · 0.70 MB · Pitch −2". */
export function describeOutputWithSetting(output: OutputFile): string {
  return [describeOutput(output), output.settingLabel].filter(Boolean).join(' · ')
}
