import { createThemedStyles, METRICS } from '@app/theme'
import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Button } from './Button'
import { Overlay } from './Overlay'
import { Text } from './Text'

interface DialogProps {
  title: string
  onClose: () => void
  children: ReactNode
}

/** Open while it is mounted. A tap outside does not close it, so typed text is never lost. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles()
  return (
    <Overlay label={title} isOpen onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
        <SafeAreaView style={styles.safeArea}>
          <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.center}>
            <View style={styles.dialog}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {children}
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

interface DialogActionsProps {
  confirmLabel: string
  isDestructive?: boolean
  onConfirm: () => void
  onCancel: () => void
}

export function DialogActions({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogActionsProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.actions}>
      <Button label="Cancel" variant="outlined" onPress={onCancel} style={styles.action} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        onPress={onConfirm}
        style={styles.action}
      />
    </View>
  )
}

interface ConfirmDialogProps {
  title: string
  message: string
  confirmLabel: string
  onConfirm: () => void
  onClose: () => void
}

/** Asks before a destructive action. `onClose` is called for either answer. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  function handleConfirm(): void {
    onClose()
    onConfirm()
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      <DialogActions
        confirmLabel={confirmLabel}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={onClose}
      />
    </Dialog>
  )
}

const useStyles = createThemedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  safeArea: { flex: 1 },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: METRICS.gap,
    padding: 22,
    borderRadius: METRICS.sheetRadius,
    backgroundColor: colors.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: METRICS.gap,
    marginTop: METRICS.gap,
  },
  action: { flexGrow: 1, minWidth: 110 },
}))
