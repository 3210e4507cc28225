import { useListPadding } from '@app/hooks/useListPadding'
import type { OutputFile } from '@app/lib/models'
import { groupOutputsByDay } from '@app/lib/outputGroups'
import { METRICS } from '@app/theme'
import { FlashList } from '@shopify/flash-list'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RowGroupCell } from '../Card'
import { SectionHeading } from '../SectionHeading'

type ListItem =
  | { type: 'heading'; key: string }
  | { type: 'output'; key: string; output: OutputFile; isFirst: boolean; isLast: boolean }

interface OutputListProps {
  outputs: OutputFile[]
  renderRow: (output: OutputFile) => ReactElement
  footer?: ReactElement
}

function createListItems(outputs: OutputFile[]): ListItem[] {
  return groupOutputsByDay(outputs).flatMap((group): ListItem[] => [
    { type: 'heading', key: group.title },
    ...group.outputs.map((output, index): ListItem => {
      const isLast = index === group.outputs.length - 1
      return { type: 'output', key: output.id, output, isFirst: index === 0, isLast }
    }),
  ])
}

/** A virtualized list with one card per day. */
export function OutputList({ outputs, renderRow, footer }: OutputListProps): ReactElement {
  const padding = useListPadding()
  const items = useMemo(() => createListItems(outputs), [outputs])
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // A new output must appear at the top, not above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeading title={item.key} />
          </View>
        ) : (
          <RowGroupCell isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.output)}
          </RowGroupCell>
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  heading: { paddingVertical: METRICS.gap },
  footer: { paddingTop: METRICS.gap },
})
