import { useAppDispatch } from '@app/hooks/useAppStore'
import type { OutputFile } from '@app/lib/models'
import { toggleOutput } from '@app/modules/playback/playbackThunks'
import type { ColorName } from '@app/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Row } from '../Row'
import { TouchArea } from '../Touchable'
import { describeOutputWithSetting, getOutputTitle } from './outputLabels'
import { OutputPlayButton } from './OutputPlayButton'
import { OutputTimeline } from './OutputTimeline'

interface OutputRowProps {
  output: OutputFile
  detail?: string
  detailColor?: ColorName
  trailing: ReactElement
  onLongPress?: () => void
}

/** An output that plays inline. */
export function OutputRow({
  output,
  detail = describeOutputWithSetting(output),
  detailColor,
  trailing,
  onLongPress,
}: OutputRowProps): ReactElement {
  const dispatch = useAppDispatch()
  return (
    <View>
      <TouchArea onPress={() => void dispatch(toggleOutput(output.id))} onLongPress={onLongPress}>
        <Row
          title={getOutputTitle(output)}
          detail={detail}
          detailColor={detailColor}
          leading={<OutputPlayButton output={output} />}
          trailing={trailing}
        />
      </TouchArea>
      <OutputTimeline output={output} />
    </View>
  )
}
