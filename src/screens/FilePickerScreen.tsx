import { RowGroup } from '@app/components/Card'
import { EmptyState } from '@app/components/EmptyState'
import { Note } from '@app/components/Note'
import { PickButtons } from '@app/components/picker/PickButtons'
import { PickerFooter } from '@app/components/picker/PickerFooter'
import { SourceRow } from '@app/components/picker/SourceRow'
import { Screen } from '@app/components/Screen'
import { SectionHeading } from '@app/components/SectionHeading'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { useOnLeave } from '@app/hooks/useOnLeave'
import { useSystemPicker } from '@app/hooks/useSystemPicker'
import { formatCount } from '@app/lib/labels'
import type { ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { discardDraft } from '@app/modules/sourceFiles/draftThunks'
import { selectDraft, type Draft } from '@app/modules/sourceFiles/sourceFilesSlice'
import type { ScreenProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'

const VOICE_MEMOS_HINT = 'For a recording in Voice Memos, tap Share there and choose Soundwright.'

function getEmptyText(tool: ToolId): { title: string; message: string } {
  const { acceptedKind, minFileCount, maxFileCount } = TOOLS[tool]
  if (acceptedKind === 'video') {
    return { title: 'Where are your videos?', message: 'Videos that you filmed are in Photos.' }
  }
  if (maxFileCount === 1)
    return { title: 'Pick a recording', message: 'Your original stays as it is.' }
  const countText = minFileCount > 1 ? `${minFileCount} to` : 'Up to'
  return {
    title: 'Pick your audio',
    message: `${countText} ${maxFileCount} files at once.\nYour originals stay as they are.`,
  }
}

function describeOmission({ tool, omittedCount }: Draft): string {
  const limitText = formatCount(TOOLS[tool].maxFileCount, 'file')
  const omittedText = omittedCount === 1 ? 'one was' : `${omittedCount} were`
  return `The limit is ${limitText}, so the last ${omittedText} left out.`
}

function DraftFiles({ draft }: { draft: Draft }): ReactElement {
  const { tool, entries, omittedCount } = draft
  const { title, acceptedKind, maxFileCount } = TOOLS[tool]
  const hasFiles = entries.length > 0
  const picker = useSystemPicker({ opensAtOnce: !hasFiles && acceptedKind === 'audio' })
  const pickButtons = <PickButtons tool={tool} hasFiles={hasFiles} {...picker} />
  const privacyNote = (
    <Note icon="shield-check-outline" text="Processed on this phone. Nothing is uploaded." />
  )

  if (!hasFiles) {
    return (
      <Screen title={title}>
        <EmptyState {...getEmptyText(tool)} icon={TOOLS[tool].icon}>
          {pickButtons}
        </EmptyState>
        {Platform.OS === 'ios' && acceptedKind === 'audio' && (
          <Note icon="microphone-outline" text={VOICE_MEMOS_HINT} />
        )}
        {privacyNote}
      </Screen>
    )
  }
  const isBatch = maxFileCount > 1
  return (
    <Screen title={title} footer={<PickerFooter draft={draft} />}>
      <SectionHeading
        title={formatCount(entries.length, 'file')}
        note={isBatch ? `of ${maxFileCount}` : undefined}
      />
      {omittedCount > 0 && <Note tone="warning" text={describeOmission(draft)} />}
      <RowGroup>
        {entries.map(entry => (
          <SourceRow key={entry.id} entry={entry} tool={tool} />
        ))}
      </RowGroup>
      {(!isBatch || entries.length < maxFileCount) && pickButtons}
      {privacyNote}
    </Screen>
  )
}

export function FilePickerScreen({ route }: ScreenProps<'FilePicker'>): ReactElement | null {
  const { draftId } = route.params
  const dispatch = useAppDispatch()
  const draft = useAppSelector(selectDraft)
  useOnLeave(() => dispatch(discardDraft(draftId)))
  return draft?.id === draftId ? <DraftFiles draft={draft} /> : null
}
