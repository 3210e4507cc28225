import { IconBadge } from '@app/components/Badge'
import { Card, RowGroup } from '@app/components/Card'
import { ConfirmDialog } from '@app/components/Dialog'
import { FormatGrid } from '@app/components/FormatGrid'
import { ActionRow } from '@app/components/outputs/ActionRows'
import { Row } from '@app/components/Row'
import { Screen } from '@app/components/Screen'
import { SectionHeading } from '@app/components/SectionHeading'
import { SwitchRow } from '@app/components/SwitchRow'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { formatCount, formatSize } from '@app/lib/labels'
import { buildFileName, getToolSuffix } from '@app/lib/names'
import { selectOutputs, selectStorageUsedBytes } from '@app/modules/outputs/outputsSlice'
import { clearOutputs } from '@app/modules/outputs/outputThunks'
import { selectSettings, updateSettings } from '@app/modules/settingsSlice'
import type { ScreenProps } from '@app/navigation/routes'
import Constants from 'expo-constants'
import { useState, type ReactElement } from 'react'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch()
  const { defaultFormat, keepNames } = useAppSelector(selectSettings)
  const outputCount = useAppSelector(state => selectOutputs(state).length)
  const usedBytes = useAppSelector(selectStorageUsedBytes)
  const [isConfirming, setIsConfirming] = useState(false)
  const version = Constants.expoConfig?.version
  const exampleName = buildFileName({
    baseName: 'Song',
    suffix: getToolSuffix('convert', keepNames),
    extension: defaultFormat,
  })

  return (
    <Screen title="Settings">
      <SectionHeading title="Default format" />
      <Card>
        <FormatGrid
          label="Default format"
          value={defaultFormat}
          onChange={format => dispatch(updateSettings({ defaultFormat: format }))}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title="Keep originals' names"
          detail={`Example: ${exampleName}`}
          value={keepNames}
          onChange={value => dispatch(updateSettings({ keepNames: value }))}
        />
      </RowGroup>

      <SectionHeading title="Storage" />
      <RowGroup>
        <Row
          title="Storage used"
          detail={`${formatSize(usedBytes)} · ${formatCount(outputCount, 'output')}`}
          leading={<IconBadge icon="folder-music-outline" />}
        />
        <ActionRow
          title="Clear all outputs"
          icon="trash-can-outline"
          isDestructive
          disabled={outputCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>

      <SectionHeading title="About" note={version && `Version ${version}`} />
      <RowGroup>
        <Row
          title="Soundwright works offline"
          detail="No account, no uploads. Your audio stays on this phone."
          leading={<IconBadge icon="shield-check-outline" />}
        />
        <Row
          title="Open-source licenses"
          detail="FFmpeg and other libraries"
          leading={<IconBadge icon="script-text-outline" />}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>

      {isConfirming && (
        <ConfirmDialog
          title="Clear all outputs?"
          message={`This removes ${formatCount(outputCount, 'file')} (${formatSize(usedBytes)}) from this app, and can’t be undone. Copies that you saved elsewhere stay.`}
          confirmLabel="Clear all"
          onConfirm={() => dispatch(clearOutputs())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  )
}
