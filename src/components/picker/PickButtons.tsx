import { useAppSelector } from '@app/hooks/useAppStore'
import type { ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { selectOutputs } from '@app/modules/outputs/outputsSlice'
import type { PickOrigin } from '@app/modules/sourceFiles/draftThunks'
import { METRICS } from '@app/theme'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../Button'

interface PickButtonsProps {
  tool: ToolId
  hasFiles: boolean
  /** The system picker that is open or still delivering its files. */
  pendingOrigin: PickOrigin | null
  onPick: (origin: PickOrigin) => void
}

function getFilesLabel(tool: ToolId, hasFiles: boolean): string {
  const { acceptedKind, maxFileCount } = TOOLS[tool]
  if (maxFileCount === 1) return hasFiles ? 'Choose another file' : 'Choose a file'
  return acceptedKind === 'video' && !hasFiles ? 'Files' : 'Add files'
}

/** Every origin that the tool can take files from. */
export function PickButtons({
  tool,
  hasFiles,
  pendingOrigin,
  onPick,
}: PickButtonsProps): ReactElement {
  const navigation = useNavigation()
  const hasOutputs = useAppSelector(state => selectOutputs(state).length > 0)
  const takesVideo = TOOLS[tool].acceptedKind === 'video'
  const takesOneFile = TOOLS[tool].maxFileCount === 1
  const variant = hasFiles ? 'dashed' : 'filled'
  return (
    <View style={styles.buttons}>
      {takesVideo && (
        <Button
          label={hasFiles ? 'Add from Photos' : 'Photos'}
          icon="image-multiple-outline"
          variant={variant}
          isBusy={pendingOrigin === 'photos'}
          onPress={() => onPick('photos')}
        />
      )}
      <Button
        label={getFilesLabel(tool, hasFiles)}
        icon={takesVideo || takesOneFile ? 'folder-outline' : 'plus'}
        variant={takesVideo && !hasFiles ? 'outlined' : variant}
        isBusy={pendingOrigin === 'files'}
        onPress={() => onPick('files')}
      />
      <View style={styles.links}>
        {!takesVideo && hasOutputs && (
          <Button
            label="From Outputs"
            variant="text"
            onPress={() => navigation.navigate('OutputPicker', { tool })}
          />
        )}
        <Button
          label="Show all file types"
          variant="text"
          isBusy={pendingOrigin === 'allFiles'}
          onPress={() => onPick('allFiles')}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: METRICS.gap },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: METRICS.gap,
    marginVertical: -4,
  },
})
