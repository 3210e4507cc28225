import { useSaveOutputs } from '@app/hooks/useSaveOutputs'
import type { ReactElement } from 'react'
import { IconBadge, SpinnerBadge } from '../Badge'
import type { IconName } from '../Icon'
import { Row } from '../Row'

interface ActionRowProps {
  title: string
  icon: IconName
  isDestructive?: boolean
  disabled?: boolean
  onPress: () => void
}

export function ActionRow({ icon, isDestructive, ...rowProps }: ActionRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      titleColor={isDestructive ? 'error' : 'text'}
      leading={<IconBadge icon={icon} tone={isDestructive ? 'error' : 'primary'} />}
      trailing={null}
    />
  )
}

interface SaveRowProps {
  outputIds: string[]
  /** Called when saving ends, whatever the result. */
  onEnd?: () => void
}

export function SaveRow({ outputIds, onEnd }: SaveRowProps): ReactElement {
  const { save, progressLabel } = useSaveOutputs(outputIds, onEnd)
  if (progressLabel !== null) return <Row title={progressLabel} leading={<SpinnerBadge />} />
  return (
    <ActionRow
      title={outputIds.length > 1 ? 'Save all' : 'Save to…'}
      icon="tray-arrow-down"
      onPress={save}
    />
  )
}
