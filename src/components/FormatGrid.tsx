import { OUTPUT_FORMATS, type OutputFormat } from '@app/lib/models'
import type { ReactElement } from 'react'
import { ChoiceGrid } from './Choices'
import { Text } from './Text'

const FORMAT_CHOICES = OUTPUT_FORMATS.map(value => ({ value, label: value.toUpperCase() }))

const FORMAT_HINTS: Record<OutputFormat, string> = {
  mp3: 'MP3 plays almost everywhere.',
  m4a: 'M4A sounds great at a small size.',
  aac: 'AAC is M4A’s sound as a bare stream.',
  ogg: 'OGG is an open format for Android and games.',
  wav: 'WAV is uncompressed, ready for editing.',
  flac: 'FLAC is lossless and smaller than WAV.',
  aiff: 'AIFF is uncompressed, for Mac studios.',
  caf: 'CAF is uncompressed, for Apple apps.',
}

interface FormatGridProps {
  value: OutputFormat | null
  onChange: (format: OutputFormat) => void
  label?: string
}

/** The eight formats and a hint about the selected one. It belongs in a `Card` or a `Sheet`. */
export function FormatGrid({ value, onChange, label = 'Format' }: FormatGridProps): ReactElement {
  return (
    <>
      <ChoiceGrid
        label={label}
        choices={FORMAT_CHOICES}
        value={value}
        onChange={onChange}
        columnCount={4}
      />
      {value !== null && <Text variant="detail">{FORMAT_HINTS[value]}</Text>}
    </>
  )
}
