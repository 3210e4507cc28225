import { createThemedStyles, METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Choice<Value> {
  value: Value
  label: string
  detail?: string
}

interface ChoicesProps<Value> {
  /** The group's name for screen readers. */
  label: string
  choices: readonly Choice<Value>[]
  /** Null selects nothing. */
  value: Value | null
  onChange: (value: Value) => void
}

interface ChoiceButtonProps {
  choice: Choice<unknown>
  isSelected: boolean
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

/** Four labels must fit side by side on a 320-point screen. */
const MAX_FONT_SCALE = 1.3
const MIN_WIDTH_FOR_LARGE_LABELS = 360

function ChoiceButton({ choice, isSelected, onPress, style }: ChoiceButtonProps): ReactElement {
  const styles = useStyles()
  const { label, detail } = choice
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_LABELS
  const textProps = {
    color: isSelected ? 'onPrimary' : undefined,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      onPress={onPress}
      style={[styles.choice, style, isSelected && styles.selectedChoice]}
    >
      <Text variant={isNarrow ? 'label' : 'strong'} {...textProps}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" {...textProps}>
          {detail}
        </Text>
      )}
    </Touchable>
  )
}

export function ChoiceGrid<Value>({
  label,
  choices,
  value,
  onChange,
  columnCount,
}: ChoicesProps<Value> & { columnCount: number }): ReactElement {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map(choice => (
        <View key={choice.label} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <ChoiceButton
            choice={choice}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        </View>
      ))}
    </View>
  )
}

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(choice => (
        <ChoiceButton
          key={choice.label}
          choice={choice}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={styles.segment}
        />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 7,
    borderRadius: METRICS.controlRadius,
    backgroundColor: colors.control,
  },
  selectedChoice: { backgroundColor: colors.primary },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: METRICS.controlRadius + 2,
    backgroundColor: colors.control,
  },
  segment: { flex: 1 },
}))
