import { FADE_MS_RANGE } from '@app/lib/limits'
import { describeFades, formatFade } from '@app/lib/optionLabels'
import type { Fades } from '@app/lib/selectionShapes'
import type { ReactElement } from 'react'
import { Button } from '../Button'
import { Card } from '../Card'
import { Note } from '../Note'
import { SheetRow } from '../options/SheetRow'
import { ValueSlider } from '../options/ValueSlider'
import type { SelectionPlayback } from './useSelectionPlayback'

interface FadeRowProps {
  fades: Fades
  selectedMs: number
  playback: SelectionPlayback
  onChange: (fade: keyof Fades, durationMs: number) => void
}

export function FadeRow({ fades, selectedMs, playback, onChange }: FadeRowProps): ReactElement {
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
        <Button
          variant="outlined"
          label={playback.state === 'idle' ? 'Play selection' : 'Pause selection'}
          icon={playback.state === 'idle' ? 'play' : 'pause'}
          isBusy={playback.state === 'loading'}
          disabled={!playback.canPlay}
          onPress={playback.toggle}
        />
      </Card>
      <Note
        text={
          fades.fadeInMs + fades.fadeOutMs > selectedMs
            ? 'The fades are longer than the selection.'
            : 'Fades stay inside the selection.'
        }
      />
    </SheetRow>
  )
}
