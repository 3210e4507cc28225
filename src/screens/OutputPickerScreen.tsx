import { Button } from '@app/components/Button'
import { OutputList } from '@app/components/outputs/OutputList'
import { SelectableOutputRow } from '@app/components/outputs/SelectableOutputRow'
import { Screen } from '@app/components/Screen'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { useSelection } from '@app/hooks/useSelection'
import { formatCount } from '@app/lib/labels'
import { TOOLS } from '@app/lib/tools'
import { selectOutputs } from '@app/modules/outputs/outputsSlice'
import { importOutputs } from '@app/modules/sourceFiles/draftThunks'
import type { ScreenProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'

/** "From Outputs": adds outputs to the draft, in the order in which they are selected. */
export function OutputPickerScreen({
  route,
  navigation,
}: ScreenProps<'OutputPicker'>): ReactElement {
  const dispatch = useAppDispatch()
  const outputs = useAppSelector(selectOutputs)
  const selection = useSelection()
  const selectedCount = selection.selectedIds.size
  const takesOneFile = TOOLS[route.params.tool].maxFileCount === 1
  const toggleId = takesOneFile ? (id: string) => selection.setIds([id]) : selection.toggleId

  function addSelection(): void {
    void dispatch(importOutputs([...selection.selectedIds]))
    navigation.goBack()
  }

  return (
    <Screen
      title="From Outputs"
      isScrollable={false}
      footer={
        <Button
          label={selectedCount === 0 ? 'Add' : `Add ${formatCount(selectedCount, 'file')}`}
          disabled={selectedCount === 0}
          onPress={addSelection}
        />
      }
    >
      <OutputList
        outputs={outputs}
        renderRow={output => (
          <SelectableOutputRow output={output} selection={{ ...selection, toggleId }} />
        )}
      />
    </Screen>
  )
}
