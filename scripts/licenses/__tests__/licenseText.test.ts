import { splitLicenseFile, unwrapParagraphs } from '../licenseText'

test('unwrapParagraphs joins wrapped lines and keeps paragraph breaks', () => {
  expect(unwrapParagraphs('  one\r\n  two\r\n\r\n\r\nthree\n')).toBe('one two\n\nthree')
})

test('splitLicenseFile returns the leading copyright lines as the notice', () => {
  const contents =
    'The MIT License (MIT)\n\nCopyright (c) 2020 A\nCopyright 2021 B\n\nPermission is\ngranted.'
  expect(splitLicenseFile(contents)).toEqual({
    notice: 'Copyright (c) 2020 A\nCopyright 2021 B',
    text: 'Permission is granted.',
  })
})

test('splitLicenseFile keeps a line of the terms that starts with "copyright"', () => {
  const contents = 'Keep the above\ncopyright notice.'
  expect(splitLicenseFile(contents)).toEqual({
    notice: '',
    text: 'Keep the above copyright notice.',
  })
})
