import { createThemedStyles, METRICS } from '@app/theme'
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

/** A padded card for controls and text. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles()
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />
}

/** A card of rows, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

interface RowGroupCellProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row's part of a `RowGroup`, for a virtualized list, which has no common parent view. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  )
}

const { cardRadius, cardPadding, gap } = METRICS

const useStyles = createThemedStyles(colors => ({
  card: { backgroundColor: colors.card, borderRadius: cardRadius },
  padded: { padding: cardPadding, gap },
  divider: { height: 1, backgroundColor: colors.divider },
  cell: { backgroundColor: colors.card },
  firstCell: { borderTopLeftRadius: cardRadius, borderTopRightRadius: cardRadius },
  lastCell: { borderBottomLeftRadius: cardRadius, borderBottomRightRadius: cardRadius },
}))
