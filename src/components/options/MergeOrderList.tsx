import { useServices } from '@app/hooks/useServices'
import type { SourceFile } from '@app/lib/models'
import { splitFileName } from '@app/lib/names'
import { moveSourceId } from '@app/lib/sourceLists'
import { formatDuration } from '@app/lib/timecodes'
import { createThemedStyles, METRICS } from '@app/theme'
import { useContext, type ReactElement } from 'react'
import { View } from 'react-native'
import Sortable from 'react-native-sortables'
import { Icon } from '../Icon'
import { Row } from '../Row'
import { Text } from '../Text'
import { getAdjustableProps } from '../getAdjustableProps'
import { OptionsScrollContext } from './OptionsLayout'

interface MergeOrderListProps {
  sources: SourceFile[]
  onReorder: (sourceIds: string[]) => void
}

interface MergeRowProps {
  source: SourceFile
  index: number
  rowCount: number
  onMove: (offset: number) => void
}

const SEGMENT_OPACITIES = [1, 0.65, 0.4]

/** Each source's share of the merged track. */
function DurationBar({ sources }: { sources: SourceFile[] }): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.bar}>
      {sources.map(({ id, durationMs }, index) => (
        <View
          key={id}
          style={[
            styles.segment,
            { flexGrow: durationMs, opacity: SEGMENT_OPACITIES[index % SEGMENT_OPACITIES.length] },
          ]}
        />
      ))}
    </View>
  )
}

function MergeRow({ source, index, rowCount, onMove }: MergeRowProps): ReactElement {
  const styles = useStyles()
  const name = splitFileName(source.originalName).baseName
  const handleProps = getAdjustableProps({
    label: `Reorder ${name}`,
    value: rowCount - 1 - index,
    max: rowCount - 1,
    valueText: `${index + 1} of ${rowCount}`,
    // A screen reader's upward swipe increments, and moves the row up.
    onAdjust: direction => onMove(-direction),
  })
  return (
    <View style={styles.row}>
      <Row
        title={name}
        detail={`${source.container.toUpperCase()} · ${formatDuration(source.durationMs)}`}
        leading={
          <View aria-hidden style={styles.number}>
            <Text variant="label" color="primary" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
        }
        trailing={
          <Sortable.Handle>
            <View {...handleProps} style={styles.handle}>
              <Icon name="drag-horizontal-variant" />
            </View>
          </Sortable.Handle>
        }
      />
      {index < rowCount - 1 && <View style={styles.divider} />}
    </View>
  )
}

export function MergeOrderList({ sources, onReorder }: MergeOrderListProps): ReactElement {
  const styles = useStyles()
  const { haptics } = useServices()
  const scrollView = useContext(OptionsScrollContext)
  const sourceIds = sources.map(({ id }) => id)
  return (
    <View style={styles.card}>
      <DurationBar sources={sources} />
      <Sortable.Grid
        data={sources}
        columns={1}
        customHandle
        dragActivationDelay={0}
        // A drag starts a frame after the touch, when a quick finger has already moved.
        dragActivationFailOffset={METRICS.touchTarget}
        activeItemScale={1.02}
        inactiveItemOpacity={0.6}
        overDrag="none"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollView?.ref}
        onOrderChange={() => void haptics.playSnap()}
        onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
        renderItem={({ item, index }) => (
          <MergeRow
            source={item}
            index={index}
            rowCount={sources.length}
            onMove={offset => onReorder(moveSourceId(sourceIds, index, offset))}
          />
        )}
      />
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  card: { borderRadius: METRICS.cardRadius, backgroundColor: colors.card },
  bar: { flexDirection: 'row', gap: 2, margin: METRICS.cardPadding, marginBottom: 2 },
  segment: { minWidth: 3, height: 10, borderRadius: 5, backgroundColor: colors.primary },
  row: { borderRadius: METRICS.cardRadius, backgroundColor: colors.card },
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.control,
  },
  handle: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
}))
