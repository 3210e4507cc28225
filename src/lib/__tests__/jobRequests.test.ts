import { createRequest } from '@test/fakes/createSourceFile'
import { createItemRequests, findRunBlocker } from '../jobRequests'

const HOUR_MS = 3_600_000
const DAMAGED = { id: 'damaged', probeError: 'The file appears damaged or incomplete.' }
const WITHOUT_AUDIO = { id: 'mute', hasAudioTrack: false }

const getSourceIds = request =>
  createItemRequests(request).map(({ sources }) => sources.map(({ id }) => id))

test('a batch has an item for an unreadable source', () => {
  expect(getSourceIds(createRequest('convert', [{ id: 'a' }, DAMAGED]))).toEqual([
    ['a'],
    ['damaged'],
  ])
})

test('a merge leaves out sources without readable audio', () => {
  const request = createRequest('merge', [{ id: 'a' }, DAMAGED, WITHOUT_AUDIO, { id: 'b' }])
  expect(getSourceIds(request)).toEqual([['a', 'b']])
})

test('a merge puts sources that its order omits last', () => {
  const request = createRequest('merge', [{ id: 'a' }, { id: 'b' }, { id: 'c' }], {
    order: ['c', 'b'],
  })
  expect(getSourceIds(request)).toEqual([['c', 'b', 'a']])
})

test.each([
  ['convert', [DAMAGED], {}, DAMAGED.probeError],
  ['merge', [{}, DAMAGED], {}, 'Add at least two readable files.'],
  ['trim', [WITHOUT_AUDIO], {}, 'Add a file that has audio.'],
  ['trim', [{}], { trimEndMs: 99 }, 'The minimum length is 100 ms.'],
  ['trim', [{}], { trimStartMs: 5000, trimEndMs: 4000 }, 'The start must be before the end.'],
  ['trim', [{}], { trimEndMs: 30_001 }, "The end can't be past the end of the file."],
  ['pitch', [{}], { semitones: 0 }, 'Choose a shift up or down.'],
  [
    'merge',
    [{ durationMs: 10 * HOUR_MS }, { durationMs: 1 }],
    {},
    'The combined length is limited to 10 hours. Remove some files.',
  ],
  [
    'convert',
    [{ durationMs: 4 * HOUR_MS }],
    { outputFormat: 'aiff' },
    'Too long for AIFF. Choose CAF, WAV or FLAC.',
  ],
])('findRunBlocker blocks %s of %j with %j', (tool, sources, changes, expected) => {
  expect(findRunBlocker(createRequest(tool, sources, changes))).toBe(expected)
})

test.each([
  ['extract', [WITHOUT_AUDIO], {}],
  ['trim', [{}], { trimEndMs: 100 }],
  ['speed', [{}], { speed: 1 }],
  ['merge', [{ durationMs: 5 * HOUR_MS }, { durationMs: 5 * HOUR_MS }], {}],
  ['convert', [{ durationMs: 3 * HOUR_MS }], { outputFormat: 'aiff' }],
])('findRunBlocker allows %s of %j with %j', (tool, sources, changes) => {
  expect(findRunBlocker(createRequest(tool, sources, changes))).toBeNull()
})
