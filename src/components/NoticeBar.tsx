import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { useContentPadding } from '@app/hooks/useContentPadding'
import { dismissNotice, selectNotice } from '@app/modules/noticesSlice'
import { METRICS } from '@app/theme'
import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'

const BASE_DURATION_MS = 3000
const DURATION_PER_CHARACTER_MS = 80

/** The store's current notice. Each screen has one, so that it never covers a pinned footer. */
export function NoticeBar({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const dispatch = useAppDispatch()
  const padding = useContentPadding()
  const isFocused = useIsFocused()
  const notice = useAppSelector(state => (isFocused ? selectNotice(state) : null))
  useAnnouncement(notice)
  if (notice === null) return null
  return (
    <Snackbar
      key={notice}
      visible
      // Android would speak the notice twice.
      accessibilityLiveRegion="none"
      duration={BASE_DURATION_MS + notice.length * DURATION_PER_CHARACTER_MS}
      onDismiss={() => dispatch(dismissNotice())}
      action={{ label: 'OK', contentStyle: styles.action }}
      wrapperStyle={[padding, { paddingBottom: bottomInset }]}
      style={styles.bar}
    >
      {notice}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: 0, marginBottom: METRICS.gap, borderRadius: METRICS.controlRadius },
  action: { minHeight: METRICS.touchTarget },
})
