import { IconBadge } from '@app/components/Badge'
import { RowGroup } from '@app/components/Card'
import { JobBanner } from '@app/components/home/JobBanner'
import { RecentOutputs } from '@app/components/home/RecentOutputs'
import { ToolGrid } from '@app/components/home/ToolGrid'
import { Row } from '@app/components/Row'
import { Screen } from '@app/components/Screen'
import { SectionHeading } from '@app/components/SectionHeading'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import type { ToolId } from '@app/lib/models'
import { selectOpenJobs } from '@app/modules/jobs/jobSelectors'
import { selectRecentOutputs } from '@app/modules/outputs/outputsSlice'
import { openDraft } from '@app/modules/sourceFiles/draftThunks'
import type { ScreenProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const dispatch = useAppDispatch()
  const openJobs = useAppSelector(selectOpenJobs)
  const recentOutputs = useAppSelector(selectRecentOutputs)
  const hasOutputs = recentOutputs.length > 0

  function openTool(tool: ToolId): void {
    // A second tap during the transition would replace the first tap's draft.
    if (!navigation.isFocused()) return
    navigation.navigate('FilePicker', { draftId: dispatch(openDraft(tool)) })
  }

  function openOutputs(): void {
    navigation.navigate('Outputs')
  }

  return (
    <Screen
      title="soundwright"
      titleVariant="wordmark"
      leftAction={{
        icon: 'cog-outline',
        label: 'Settings',
        onPress: () => navigation.navigate('Settings'),
      }}
      rightAction={{ icon: 'folder-music-outline', label: 'Outputs', onPress: openOutputs }}
    >
      {openJobs.length > 0 && (
        <RowGroup>
          {openJobs.map(job => (
            <JobBanner
              key={job.id}
              job={job}
              onPress={() => navigation.navigate('Progress', { jobId: job.id })}
            />
          ))}
        </RowGroup>
      )}
      <ToolGrid onSelect={openTool} />
      <SectionHeading
        title="Recent outputs"
        action={hasOutputs ? { label: 'See all', onPress: openOutputs } : undefined}
      />
      {hasOutputs ? (
        <RecentOutputs outputs={recentOutputs} />
      ) : (
        <RowGroup>
          <Row
            title="Nothing here yet"
            detail="Pick a tool, and your results appear here."
            leading={<IconBadge icon="waveform" />}
          />
        </RowGroup>
      )}
    </Screen>
  )
}
