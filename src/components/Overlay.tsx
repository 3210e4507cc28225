import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useBackButton } from '@app/hooks/useBackButton'
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {})

/** Draws overlays above `children`, which it hides from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0)
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.host}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  )
}

interface OverlayProps {
  label: string
  /** False while the overlay animates out. */
  isOpen: boolean
  onClose: () => void
  children: ReactNode
}

/**
 * The modal behavior of sheets and dialogs. It is not a native `Modal`, because iOS cannot present
 * the share sheet or a picker while one is being dismissed.
 */
export function Overlay({ label, isOpen, onClose, children }: OverlayProps): ReactElement {
  const setOverlayCount = useContext(SetOverlayCountContext)
  useBackButton(isOpen, onClose)
  useAnnouncement(isOpen ? label : null)
  useEffect(() => {
    if (!isOpen) return
    setOverlayCount(count => count + 1)
    return () => setOverlayCount(count => count - 1)
  }, [isOpen, setOverlayCount])

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal={isOpen}
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        {children}
      </View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  closing: { pointerEvents: 'none' },
})
