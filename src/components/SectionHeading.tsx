import { METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface SectionHeadingProps {
  title: string
  maxLineCount?: number
  /** Shown at the right, such as a total. */
  note?: string
  action?: { label: string; onPress: () => void }
}

export function SectionHeading({
  title,
  maxLineCount = 2,
  note,
  action,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" numberOfLines={maxLineCount} style={styles.title}>
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="label" color="primary">
          {note}
        </Text>
      )}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: METRICS.gap,
    paddingHorizontal: 4,
    paddingTop: 6,
  },
  title: { flex: 1 },
  action: { justifyContent: 'center', alignItems: 'flex-end', marginVertical: -METRICS.gap },
})
