import { checkPrerequisites } from '../checkPrerequisites'

it.each([
  /apt-get install build-essential cmake pkg-config libavformat-dev .* nlohmann-json3-dev/,
  /brew install .*cmake pkgconf ffmpeg nlohmann-json/,
])('with no tool on the PATH, the error says %s', expectedCommand => {
  expect(() => checkPrerequisites({ ...process.env, PATH: '/nonexistent' })).toThrow(
    expectedCommand,
  )
})
