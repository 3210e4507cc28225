import { Button } from '@app/components/Button'
import { EmptyState } from '@app/components/EmptyState'
import type { HeaderProps } from '@app/components/Header'
import { IconButton } from '@app/components/IconButton'
import { Note } from '@app/components/Note'
import { OutputActions } from '@app/components/outputs/OutputActions'
import { getOutputTitle } from '@app/components/outputs/outputLabels'
import { OutputList } from '@app/components/outputs/OutputList'
import { OutputRow } from '@app/components/outputs/OutputRow'
import { SelectableOutputRow } from '@app/components/outputs/SelectableOutputRow'
import { SelectionActions } from '@app/components/outputs/SelectionActions'
import { ToolFilter } from '@app/components/outputs/ToolFilter'
import { Screen } from '@app/components/Screen'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { useBackButton } from '@app/hooks/useBackButton'
import { useSelection } from '@app/hooks/useSelection'
import type { OutputFile, ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { selectOutputs } from '@app/modules/outputs/outputsSlice'
import { stopPlayback } from '@app/modules/playback/playbackThunks'
import type { ScreenProps } from '@app/navigation/routes'
import { useIsFocused } from '@react-navigation/native'
import { useMemo, useState, type ReactElement } from 'react'

const STORAGE_NOTE = 'Outputs live only in this app. Save to keep a copy.'

export function OutputsScreen({ navigation }: ScreenProps<'Outputs'>): ReactElement {
  const dispatch = useAppDispatch()
  const allOutputs = useAppSelector(selectOutputs)
  const [tool, setTool] = useState<ToolId | null>(null)
  const [actionsOutput, setActionsOutput] = useState<OutputFile | null>(null)
  const [isSelecting, setIsSelecting] = useState(false)
  const selection = useSelection()
  const outputs = useMemo(
    () => allOutputs.filter(output => tool === null || output.tool === tool),
    [allOutputs, tool],
  )
  useBackButton(useIsFocused() && isSelecting, endSelection)

  function startSelection(outputIds: string[]): void {
    void dispatch(stopPlayback())
    selection.setIds(outputIds)
    setIsSelecting(true)
  }

  function endSelection(): void {
    setIsSelecting(false)
  }

  // The filter can hide the playing row and selected rows, which would leave them out of reach.
  function changeFilter(nextTool: ToolId | null): void {
    void dispatch(stopPlayback())
    selection.setIds([])
    setTool(nextTool)
  }

  function getHeaderProps(): HeaderProps {
    if (!isSelecting) {
      const onPress = (): void => startSelection([])
      return {
        title: 'Outputs',
        rightAction: { icon: 'checkbox-multiple-marked-outline', label: 'Select', onPress },
      }
    }
    const selectedCount = selection.selectedIds.size
    const outputIds = outputs.map(output => output.id)
    return {
      title: `${selectedCount} selected`,
      leftAction: { icon: 'close', label: 'End selection', onPress: endSelection },
      rightAction:
        selectedCount > 0 && selectedCount === outputs.length
          ? { icon: 'select-off', label: 'Select none', onPress: () => selection.setIds([]) }
          : { icon: 'select-all', label: 'Select all', onPress: () => selection.setIds(outputIds) },
    }
  }

  function renderRow(output: OutputFile): ReactElement {
    if (isSelecting) return <SelectableOutputRow output={output} selection={selection} />
    return (
      <OutputRow
        output={output}
        onLongPress={() => startSelection([output.id])}
        trailing={
          <IconButton
            icon="dots-vertical"
            label={`Actions for ${getOutputTitle(output)}`}
            onPress={() => setActionsOutput(output)}
          />
        }
      />
    )
  }

  if (allOutputs.length === 0) {
    return (
      <Screen title="Outputs">
        <EmptyState title="No files yet — pick a tool to start.">
          <Button label="See the tools" onPress={() => navigation.popToTop()} />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <Screen
      {...getHeaderProps()}
      isScrollable={false}
      footer={
        isSelecting && (
          <SelectionActions outputIds={[...selection.selectedIds]} onFinish={endSelection} />
        )
      }
    >
      <ToolFilter value={tool} onChange={changeFilter} />
      {tool !== null && outputs.length === 0 ? (
        <EmptyState title={`Nothing from ${TOOLS[tool].shortTitle} yet`} icon={TOOLS[tool].icon}>
          <Button label="Show all outputs" variant="outlined" onPress={() => changeFilter(null)} />
        </EmptyState>
      ) : (
        <OutputList
          key={tool}
          outputs={outputs}
          renderRow={renderRow}
          footer={<Note text={STORAGE_NOTE} />}
        />
      )}
      <OutputActions output={actionsOutput} onClose={() => setActionsOutput(null)} />
    </Screen>
  )
}
