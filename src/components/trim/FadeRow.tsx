import { FADE_MS_RANGE } from '@app/lib/limits'
import { describeFades, formatFade } from '@app/lib/optionLabels'
import type { Fades } from '@app/lib/selectionShapes'
import type { ReactElement } from 'react'
import { Card } from '../Card'
import { Note } from '../Note'
import { SheetRow } from '../options/SheetRow'
import { ValueSlider } from '../options/ValueSlider'

interface FadeRowProps {
  fades: Fades
  selectedMs: number
  onChange: (fade: keyof Fades, durationMs: number) => void
}

export function FadeRow({ fades, selectedMs, onChange }: FadeRowProps): ReactElement {
  return (
    <SheetRow title="Fade" detail={describeFades(fades)}>
      <Card>
        {(['fadeInMs', 'fadeOutMs'] as const).map(fade => (
          <ValueSlider
            key={fade}
            label={fade === 'fadeInMs' ? 'Fade in' : 'Fade out'}
            caption="inline"
            range={FADE_MS_RANGE}
            value={fades[fade]}
            formatValue={formatFade}
            onChange={durationMs => onChange(fade, durationMs)}
          />
        ))}
      </Card>
      <Note
        text={
          fades.fadeInMs + fades.fadeOutMs > selectedMs
            ? 'The fades are longer than the selection.'
            : 'Play the selection to hear the fades.'
        }
      />
    </SheetRow>
  )
}
