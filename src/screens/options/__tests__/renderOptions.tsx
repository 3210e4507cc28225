import type { JobParams, ToolId } from '@app/lib/models'
import { selectDraft } from '@app/modules/sourceFiles/sourceFilesSlice'
import { DEFAULT_MEDIA } from '@test/fakes/createFakeAudioEngine'
import { createUserFile } from '@test/fakes/createFakeServices'
import type { FakeFile } from '@test/fakes/createMemoryFileStore'
import { launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'
import { actAndFlush, openTool, press, renderApp } from '@test/ui/renderApp'
import { fireEvent, screen } from '@testing-library/react-native'

export const UNREADABLE_FILE = { probeErrorCode: 'damaged_file' } as const

export function createMedia(format: string, overrides = {}, codec = format) {
  const track = { ...DEFAULT_MEDIA.track, codec }
  return { media: { container: format, format, bitrateKbps: 128, track, ...overrides } }
}

/** Picks `files` (name to content; empty is 30 s of WAV) and opens the tool's options. */
export async function renderOptions(
  tool: ToolId,
  files: Record<string, Partial<FakeFile>> = { 'song.wav': {} },
  prepareApp: (app: FakeApp) => unknown = () => {},
) {
  const app = await launchFakeApp()
  prepareApp(app)
  await renderApp(app)
  const pickedFiles = Object.entries(files).map(([name, content]) =>
    createUserFile(app.services, name, content),
  )
  await openTool(app, tool, pickedFiles)
  await press('Next')
  return { ...app, getParams: (): JobParams => selectDraft(app.getState())!.params }
}

export const getRunButton = () => screen.getByRole('button', { name: 'Run' })

/** A screen reader's swipe on an adjustable control. */
export async function adjust(name: string, actionName: 'increment' | 'decrement') {
  const control = screen.getByRole('adjustable', { name })
  await fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } })
  await actAndFlush()
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
  await actAndFlush()
}
