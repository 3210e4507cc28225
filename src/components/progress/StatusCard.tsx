import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Card } from '../Card'

interface StatusCardProps {
  figure: ReactElement
  children: ReactNode
}

/** Below this window height, as on a phone in landscape, the text goes beside the figure. */
const MIN_HEIGHT_FOR_COLUMN = 480

export function StatusCard({ figure, children }: StatusCardProps): ReactElement {
  const isColumn = useWindowDimensions().height >= MIN_HEIGHT_FOR_COLUMN
  return (
    <Card style={isColumn ? styles.column : styles.row}>
      {figure}
      <View style={styles.content}>{children}</View>
    </Card>
  )
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: 12, paddingTop: 24, paddingBottom: 18 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 32 },
  content: { flexShrink: 1, minWidth: 200 },
})
