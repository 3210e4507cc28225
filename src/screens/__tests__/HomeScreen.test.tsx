import { TOOL_IDS } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { launchFakeApp } from '@test/fakes/launchFakeApp'
import { actAndFlush, press, renderApp } from '@test/ui/renderApp'
import { screen } from '@testing-library/react-native'

async function launchWithRunningJob() {
  const app = await launchFakeApp()
  app.services.audioEngine.isSlow = true
  await app.runJob('convert', ['a.wav', 'b.wav'])
  return app
}

it('lists the eight tools', async () => {
  await renderApp()
  for (const tool of TOOL_IDS) expect(screen.getByText(TOOLS[tool].title)).toBeOnTheScreen()
})

describe('recent outputs', () => {
  it('explains the empty strip', async () => {
    await renderApp()
    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen()
  })

  it('shows the newest five, newest first', async () => {
    const app = await launchFakeApp()
    await app.runJob('convert', ['1.wav', '2.wav', '3.wav', '4.wav', '5.wav', '6.wav'])
    await renderApp(app)
    const names = screen.getAllByText(/_convert$/).map(text => text.props.children)
    expect(names).toEqual(['6_convert', '5_convert', '4_convert', '3_convert', '2_convert'])
  })

  it('plays an output', async () => {
    const app = await launchFakeApp()
    await app.runJob('convert', ['a.wav'])
    await renderApp(app)
    await press('Play a_convert')
    expect(app.services.audioPlayer.loadedUri).toMatch(/a_convert\.mp3$/)
  })

  it("opens an output's actions", async () => {
    const app = await launchFakeApp()
    await app.runJob('convert', ['a.wav'])
    await renderApp(app)
    await press(/^Actions for a_convert/)
    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen()
  })
})

describe('job banner', () => {
  it("follows a running job's progress", async () => {
    const app = await renderApp(await launchWithRunningJob())
    await actAndFlush(app.services.audioEngine.advanceStep)
    expect(screen.getByText('File 1 of 2 · 12%')).toBeOnTheScreen()
  })

  it('shows a second job as queued', async () => {
    const app = await launchWithRunningJob()
    await app.runJob('speed', ['c.wav'])
    await renderApp(app)
    expect(screen.getByRole('button', { name: 'Changing speed, Queued' })).toBeOnTheScreen()
  })

  it('leads to Progress', async () => {
    await renderApp(await launchWithRunningJob())
    await press(/^Converting/)
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen()
  })

  it('reports a job that finishes', async () => {
    const app = await renderApp(await launchWithRunningJob())
    await actAndFlush(app.services.audioEngine.resumeFullSpeed)
    const name = 'Convert finished, 2 succeeded, 0 failed'
    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  it('disappears when it is dismissed', async () => {
    const app = await launchFakeApp()
    await app.runJob('convert', ['a.wav'])
    await renderApp(app)
    await press('Dismiss: Convert finished')
    expect(screen.queryByText('Convert finished')).toBeNull()
  })

  it('leads to "Interrupted." after a relaunch during a job', async () => {
    const killedApp = await launchWithRunningJob()
    await renderApp(await launchFakeApp(createFakeServices(killedApp.services)))
    await press(/^Convert was interrupted/)
    expect(screen.getByText('Interrupted.')).toBeOnTheScreen()
  })
})
