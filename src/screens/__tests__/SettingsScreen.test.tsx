import licenses from '@app/assets/licenses.json'
import { launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'
import { actAndFlush, press, renderApp } from '@test/ui/renderApp'
import { fireEvent, screen } from '@testing-library/react-native'

let app: FakeApp

beforeEach(async () => {
  app = await launchFakeApp()
  await app.runJob('convert', ['a.wav', 'b.wav'])
  await renderApp(app)
  await press('Settings')
})

it('changes the default format', async () => {
  await press('FLAC', 'radio')
  expect(app.getState().settings.defaultFormat).toBe('flac')
})

it('shows the effect of "Keep originals\' names"', async () => {
  await fireEvent(screen.getByLabelText("Keep originals' names"), 'valueChange', true)
  await actAndFlush()
  expect(screen.getByText('Example: Song.mp3')).toBeOnTheScreen()
})

it('reports a failed write until the notice is dismissed', async () => {
  jest.spyOn(app.services.keyValueStore, 'writeValue').mockRejectedValue(new Error('SQLITE_FULL'))
  await press('FLAC', 'radio')
  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen()
  await press('OK')
  expect(screen.queryByText(/couldn't be saved/)).toBeNull()
})

it('shows the storage used', () => {
  expect(screen.getByText('1.4 MB · 2 outputs')).toBeOnTheScreen()
})

it('clears all outputs only after confirmation', async () => {
  await press('Clear all outputs')
  expect(app.services.fileStore.listNames('outputs')).toHaveLength(2)
  await press('Clear all')
  expect(screen.getByText('0 MB · 0 outputs')).toBeOnTheScreen()
})

it("shows a library's license text", async () => {
  await press(/^Open-source licenses/)
  await press(/^FFmpeg,/)
  const lastParagraph = licenses.texts[licenses.libraries[0].textIndex].split('\n\n').at(-1)
  expect(screen.getByText(lastParagraph!)).toBeOnTheScreen()
})

describe('error boundary', () => {
  async function causeRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    await press(/^Open-source licenses/)
    jest.replaceProperty(licenses, 'texts', null as never)
    await press(/^FFmpeg,/)
  }

  afterEach(() => jest.restoreAllMocks())

  it('replaces a screen that throws', async () => {
    await causeRenderError()
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  })

  it('returns to Home, with the outputs, on "Try again"', async () => {
    await causeRenderError()
    await press('Try again')
    expect(screen.getByText('a_convert')).toBeOnTheScreen()
  })
})
