import { useContentPadding } from '@app/hooks/useContentPadding'
import { createThemedStyles, METRICS } from '@app/theme'
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { Text } from './Text'

interface SheetProps {
  title: string
  detail?: string
  isOpen: boolean
  onClose: () => void
  /** Rendered in a portal, outside the screen's own contexts such as `useRoute`. */
  children: ReactNode
}

const ANIMATION = { duration: 220 }

// The library's own backdrop, background and handle are unlabeled stops for screen readers.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[props.style, styles.backdrop]}
        accessible={false}
        accessibilityRole="none"
      />
    </View>
  )
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />
}

/** A bottom sheet as tall as its content, which scrolls when the screen is shorter. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const padding = useContentPadding()
  const sheetRef = useRef<BottomSheet>(null)
  // While it slides out, the sheet keeps the content that it had when it was last open.
  const [shownProps, setShownProps] = useState<SheetProps | null>(null)
  if (isOpen && shownProps !== props) setShownProps(props)

  // The library calls the handlers that it had when an animation started.
  const latestProps = useRef(props)
  useLayoutEffect(() => {
    latestProps.current = props
  })

  useEffect(() => {
    if (!isOpen) return sheetRef.current?.close()
    Keyboard.dismiss()
    sheetRef.current?.expand()
  }, [isOpen])

  function handleClosed(): void {
    setShownProps(null)
    if (latestProps.current.isOpen) latestProps.current.onClose()
  }

  // The library ignores `close` until it has measured the sheet.
  function handleSettled(index: number): void {
    if (index >= 0 && !latestProps.current.isOpen) sheetRef.current?.close()
  }

  if (shownProps === null) return null
  const { title, detail, children } = shownProps
  return (
    <Overlay label={title} isOpen={isOpen} onClose={onClose}>
      <BottomSheet
        ref={sheetRef}
        onClose={handleClosed}
        onChange={handleSettled}
        enablePanDownToClose
        // Horizontal drags belong to the sliders in the sheet.
        activeOffsetY={[-10, 10]}
        topInset={insets.top + METRICS.pagePadding}
        animationConfigs={ANIMATION}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              padding,
              { paddingBottom: insets.bottom + METRICS.pagePadding },
            ]}
          >
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                <Text role="heading" variant="heading" numberOfLines={2}>
                  {title}
                </Text>
                {detail !== undefined && <Text variant="detail">{detail}</Text>}
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  )
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: METRICS.sheetRadius,
    borderTopRightRadius: METRICS.sheetRadius,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: 2,
    backgroundColor: colors.waveform,
  },
  content: { gap: METRICS.gap },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingTop: 4, paddingLeft: 4 },
  titles: { flex: 1 },
}))
