import type { Selection } from '@app/hooks/useSelection'
import type { OutputFile } from '@app/lib/models'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../Icon'
import { Row } from '../Row'
import { describeOutputWithSetting, getOutputTitle } from './outputLabels'

interface SelectableOutputRowProps {
  output: OutputFile
  selection: Selection
}

export function SelectableOutputRow({ output, selection }: SelectableOutputRowProps): ReactElement {
  const isSelected = selection.selectedIds.has(output.id)
  return (
    <Row
      role="checkbox"
      aria-checked={isSelected}
      title={getOutputTitle(output)}
      detail={describeOutputWithSetting(output)}
      leading={
        <View style={styles.checkbox}>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'secondaryText'}
            size={28}
          />
        </View>
      }
      trailing={null}
      onPress={() => selection.toggleId(output.id)}
    />
  )
}

const styles = StyleSheet.create({
  checkbox: { width: 40, alignItems: 'center' },
})
