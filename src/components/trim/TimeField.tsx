import type { TypedValue } from '@app/hooks/useTypedValue'
import type { SelectionEdge } from '@app/lib/trimSelection'
import { createThemedStyles, METRICS, TEXT_STYLES } from '@app/theme'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { StepButton } from '../options/StepButton'
import { ValueInput } from '../options/ValueInput'
import { Text } from '../Text'
import { LiveTimecode } from './LiveTimecode'
import type { Timeline } from './useTimeline'

interface TimeFieldProps {
  timeline: Timeline
  edge: SelectionEdge
  field: TypedValue
  isDragged: boolean
  canNudge: (direction: 1 | -1) => boolean
  onNudge: (direction: 1 | -1) => void
}

const MAX_FONT_SCALE = 2
/** Fits "180:00.000" at the default font size. */
const TEXT_WIDTH = 88
/** The outer digits lie under the buttons' padding, so that two fields fit side by side. */
const TEXT_MARGIN = 35

export function TimeField(props: TimeFieldProps): ReactElement {
  const { timeline, edge, field, isDragged, canNudge, onNudge } = props
  const { selection } = timeline
  const styles = useStyles()
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  const draggedMs = useDerivedValue(() => selection.get()[edge])
  const label = edge === 'startMs' ? 'Start' : 'End'
  const inputProps = {
    'aria-label': label,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  }

  const renderStepButton = (direction: 1 | -1): ReactElement => (
    <View style={styles.button}>
      <StepButton
        direction={direction}
        label={`${label} 100 ms ${direction > 0 ? 'later' : 'earlier'}`}
        disabled={!canNudge(direction)}
        onStep={onNudge}
      />
    </View>
  )

  return (
    <View
      style={[
        styles.card,
        { flexBasis: TEXT_WIDTH * fontScale + 2 * TEXT_MARGIN },
        field.isFocused && styles.focusedCard,
        isDragged && styles.draggedCard,
        field.isInvalid && styles.invalidCard,
      ]}
    >
      <Text aria-hidden variant="detail" isCentered style={styles.label}>
        {label}
      </Text>
      <View style={styles.controls}>
        {renderStepButton(-1)}
        {isDragged && <LiveTimecode {...inputProps} timeMs={draggedMs} style={styles.input} />}
        <ValueInput
          {...inputProps}
          field={field}
          style={[styles.input, isDragged && styles.hidden]}
        />
        {renderStepButton(1)}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: METRICS.cardRadius,
    backgroundColor: colors.card,
  },
  focusedCard: { borderColor: colors.primary },
  hidden: { display: 'none' },
  draggedCard: { borderColor: colors.selection },
  invalidCard: { borderColor: colors.error },
  label: { marginTop: 7, marginBottom: -12, pointerEvents: 'none' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  button: { zIndex: 1 },
  input: {
    flex: 1,
    width: 0,
    minHeight: METRICS.touchTarget,
    marginHorizontal: TEXT_MARGIN - METRICS.touchTarget - 1.5,
    padding: 0,
    fontFamily: TEXT_STYLES.button.fontFamily,
    fontSize: TEXT_STYLES.button.fontSize,
    textAlign: 'center',
    color: colors.text,
  },
}))
