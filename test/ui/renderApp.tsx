import type { ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import type { PickedFile } from '@app/services/FilePicker'
import { createUserFile } from '@test/fakes/createFakeServices'
import { flushPromises, launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { App } from '../../App'

/** Renders Home. Pass a launched app to prepare its state first, or to remount its UI. */
export async function renderApp(launchedApp?: FakeApp) {
  const app = launchedApp ?? (await launchFakeApp())
  await render(<App store={app.store} services={app.services} />)
  return app
}

/** Runs `action`, then everything that the fakes can do without waiting. */
export async function actAndFlush(action: () => unknown = () => {}) {
  await act(async () => {
    action()
    await flushPromises()
  })
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }))
  await actAndFlush()
}

/** Presses a tool on Home and picks `files`. A string creates a default file of that name. */
export async function openTool(app: FakeApp, tool: ToolId, files: (PickedFile | string)[] = []) {
  const { title, description, acceptedKind } = TOOLS[tool]
  app.services.filePicker.pickFiles.mockResolvedValueOnce(
    files.map(file => (typeof file === 'string' ? createUserFile(app.services, file) : file)),
  )
  await press(`${title}, ${description}`)
  if (acceptedKind === 'video') await press('Files')
}
