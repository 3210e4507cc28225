export interface LicenseParts {
  /** The copyright lines. */
  notice: string
  /** The terms, which many libraries share. */
  text: string
}

const TITLE_PATTERN = /^[#(\s]*(the )?(mit|isc|bsd[\w -]*) licen[sc]e( \(mit\))?[):\s]*$/i
const NOTICE_PATTERN = /^(copyright\b|©|\(c\)|all rights reserved)/i

/** Joins hard-wrapped lines, so that paragraphs reflow on a narrow screen. */
export function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '')
    .join('\n\n')
}

/** Separates the copyright lines at the top of a license file from its terms. */
export function splitLicenseFile(contents: string): LicenseParts {
  const lines = contents.split('\n').map(line => line.trim())
  const termsIndex = lines.findIndex(
    line => line !== '' && !TITLE_PATTERN.test(line) && !NOTICE_PATTERN.test(line),
  )
  return {
    notice: lines
      .slice(0, termsIndex)
      .filter(line => NOTICE_PATTERN.test(line))
      .join('\n'),
    text: unwrapParagraphs(lines.slice(termsIndex).join('\n')),
  }
}
