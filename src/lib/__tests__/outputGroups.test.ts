import type { OutputFile } from '../models'
import { groupOutputsByDay } from '../outputGroups'

const NOW = new Date('2027-01-10T00:30')

const createOutput = (localTime: string) =>
  ({ createdAt: new Date(localTime).toISOString() }) as OutputFile

it.each([
  ['2027-01-10T00:00', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-08T23:59', 'January 8'],
  ['2026-12-31T12:00', 'December 31, 2026'],
])('groupOutputsByDay titles %s as "%s"', (localTime, expected) => {
  expect(groupOutputsByDay([createOutput(localTime)], NOW)[0].title).toBe(expected)
})

it('groupOutputsByDay starts a group at each local midnight', () => {
  const outputs = ['2027-01-10T00:10', '2027-01-09T23:50', '2027-01-09T00:10'].map(createOutput)
  expect(groupOutputsByDay(outputs, NOW).map(group => group.outputs.length)).toEqual([1, 2])
})
