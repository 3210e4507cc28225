import { startPreviewServer } from '@dev/server/startPreviewServer'
import { once } from 'node:events'
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { request as sendRequest } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { pathToFileURL } from 'node:url'
import { WebSocket } from 'ws'

const PREVIEW_ORIGIN = 'http://localhost:8081'
const OTHER_ORIGIN = 'http://localhost:8082'

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'preview-server-'))
const workspaceRoot = path.join(temporaryDirectory, 'workspace')
const insidePath = path.join(workspaceRoot, 'devices/phone/picked/inside.wav')
const outsidePath = path.join(temporaryDirectory, 'outside.wav')
const insideUri = pathToFileURL(insidePath).href
const outsideUri = pathToFileURL(outsidePath).href

let server
let transcoder

async function callServer(method, route, { body, headers = { origin: PREVIEW_ORIGIN } } = {}) {
  const request = sendRequest(`${server.url}/api/workspaces${route}`, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
  })
  const [response] = await once(request.end(JSON.stringify(body)), 'response')
  return { status: response.statusCode, body: await text(response) }
}

async function openSocket(origin = PREVIEW_ORIGIN) {
  const socket = new WebSocket(`${server.url}/api/workspaces/phone/transcoder`, { origin })
  await once(socket, 'open')
  return socket
}

async function sendCommand(command) {
  const socket = await openSocket()
  socket.send(JSON.stringify({ operationId: 1, ...command }))
  const [data] = await once(socket, 'message')
  return JSON.parse(data)
}

function createInput(overrides) {
  return { path: insidePath, filterDescription: 'atrim=start=1,volume=0.5', ...overrides }
}

function createPlan(overrides) {
  return {
    inputs: [createInput()],
    outputFilterDescription: 'anull',
    muxer: 'wav',
    outputPath: insidePath,
    ...overrides,
  }
}

beforeEach(async () => {
  transcoder = {
    probe: jest.fn(async () => 'report'),
    analyze: jest.fn(async () => 'analysis'),
    transcode: jest.fn(async () => 'output'),
    cancel: jest.fn(),
    close: jest.fn(async () => {}),
  }
  server = await startPreviewServer({
    port: 0,
    workspaceRoot,
    page: { origin: PREVIEW_ORIGIN },
    createTranscoder: () => transcoder,
  })
  await callServer('POST', '/phone')
  writeFileSync(insidePath, 'inside')
  writeFileSync(outsidePath, 'outside')
})

afterEach(() => server.close())
afterAll(() => rmSync(temporaryDirectory, { recursive: true }))

describe('origin guard', () => {
  it('binds the loopback address', () => {
    expect(new URL(server.url).hostname).toBe('127.0.0.1')
  })

  it.each([
    ['the preview origin', { origin: PREVIEW_ORIGIN }, 200],
    ['a page that the server itself served', { 'sec-fetch-site': 'same-origin' }, 200],
    ['another origin', { origin: OTHER_ORIGIN }, 403],
    ['an opaque origin', { origin: 'null' }, 403],
    ['a cross-site element', { 'sec-fetch-site': 'cross-site' }, 403],
    ['a client without an origin', {}, 403],
    ['another host name', { origin: PREVIEW_ORIGIN, host: 'localhost' }, 403],
  ])('answers %s (%j) with %d', async (_, headers, expectedStatus) => {
    expect((await callServer('POST', '/phone', { headers })).status).toBe(expectedStatus)
  })

  it('refuses a transcoder socket from another origin', async () => {
    await expect(openSocket(OTHER_ORIGIN)).rejects.toThrow('403')
  })
})

describe('file guard', () => {
  it('serves a file inside the workspace', async () => {
    const response = await callServer('GET', `/phone/content?uri=${encodeURIComponent(insideUri)}`)
    expect(response).toEqual({ status: 200, body: 'inside' })
  })

  it.each([
    ['an outside file', 'phone', outsideUri],
    ['a parent reference', 'phone', `${insideUri}/../../../../../outside.wav`],
    ['an encoded parent reference', 'phone', `${insideUri}${'/%2e%2e'.repeat(5)}/outside.wav`],
    ['a workspace whose id starts with the same text', 'pho', insideUri],
    ['a workspace id with a parent reference', '..%2F..', outsideUri],
  ])('refuses to serve %s', async (_, workspaceId, uri) => {
    const route = `/${workspaceId}/content?uri=${encodeURIComponent(uri)}`
    expect((await callServer('GET', route)).status).toBe(403)
  })

  it.each([
    ['getFileInfo', [outsideUri]],
    ['deleteFile', [outsideUri]],
    ['copyFile', [outsideUri, insideUri]],
    ['copyFile', [insideUri, outsideUri]],
    ['moveFile', [outsideUri, insideUri]],
    ['moveFile', [insideUri, outsideUri]],
    ['listFileNames', ['../../..']],
    ['createDirectory', ['../../../created']],
  ])('refuses %s with an argument outside the workspace (%#)', async (method, body) => {
    expect((await callServer('POST', `/phone/file-store/${method}`, { body })).status).toBe(403)
  })

  it('deletes a file inside the workspace', async () => {
    await callServer('POST', '/phone/file-store/deleteFile', { body: [insideUri] })
    expect(existsSync(insidePath)).toBe(false)
  })
})

describe('transcoder guard', () => {
  it('executes a plan inside the workspace', async () => {
    const event = await sendCommand({ method: 'transcode', plan: createPlan() })
    expect(event).toEqual({ operationId: 1, type: 'result', result: 'output' })
  })

  it.each([
    ['probe', { path: outsidePath }],
    ['probe', { path: `file:${outsidePath}` }],
    ['analyze', { request: { input: createInput({ path: outsidePath }) } }],
    ['transcode', { plan: createPlan({ inputs: [createInput({ path: outsidePath })] }) }],
    ['transcode', { plan: createPlan({ cover: { path: outsidePath } }) }],
    ['transcode', { plan: createPlan({ outputPath: `${insidePath}/../../../../../outside.wav` }) }],
  ])('refuses %s with a path outside the workspace (%#)', async (method, fields) => {
    const event = await sendCommand({ method, ...fields })
    expect(event.message).toContain('is outside the workspace')
    expect(transcoder[method]).not.toHaveBeenCalled()
  })

  it.each([
    ['an input filter', { inputs: [createInput({ filterDescription: 'amovie=outside.wav' })] }],
    ['an output filter', { outputFilterDescription: 'anull;amovie=outside.wav' }],
    ['a muxer', { muxer: 'segment' }],
  ])('refuses %s that opens other files', async (_, overrides) => {
    const event = await sendCommand({ method: 'transcode', plan: createPlan(overrides) })
    expect(event.message).toContain("is not in the phone's FFmpeg build")
  })
})

describe('transcoder socket', () => {
  it('delivers a cancellation while ten operations are pending', async () => {
    transcoder.probe.mockReturnValue(new Promise(() => {}))
    const cancelledId = new Promise(resolve => transcoder.cancel.mockImplementation(resolve))
    const socket = await openSocket()
    for (let operationId = 0; operationId < 10; operationId++) {
      socket.send(JSON.stringify({ operationId, method: 'probe', path: insidePath }))
    }
    socket.send(JSON.stringify({ operationId: 7, method: 'cancel' }))
    expect(await cancelledId).toBe(7)
  })

  it('closes the socket after a message that is not JSON', async () => {
    const socket = await openSocket()
    socket.send('{')
    expect((await once(socket, 'close'))[0]).toBe(1007)
  })

  it('closes the transcoder when the page disconnects', async () => {
    const closing = new Promise(resolve =>
      transcoder.close.mockImplementation(async () => resolve()),
    )
    ;(await openSocket()).close()
    await closing
    expect(transcoder.close).toHaveBeenCalledTimes(1)
  })
})
