import { useContentPadding } from '@app/hooks/useContentPadding'
import { createThemedStyles, METRICS } from '@app/theme'
import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Header, type HeaderProps } from './Header'
import { NoticeBar } from './NoticeBar'

interface ScreenProps extends HeaderProps {
  children: ReactNode
  /** Pinned above the bottom inset and the keyboard. */
  footer?: ReactNode
  /** False when `children` bring their own scroll view, padded with `useContentPadding`. */
  isScrollable?: boolean
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const bottomInset = useSafeAreaInsets().bottom
  const padding = useContentPadding()
  const bodyInset = footer ? 0 : bottomInset
  const paddingBottom = METRICS.pagePadding + bodyInset
  return (
    // Edge-to-edge Android does not resize the window either, so both platforms need the padding.
    // The keyboard covers the bottom inset, which the offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Header {...headerProps} />
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, padding, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <NoticeBar bottomInset={bodyInset} />
      </View>
      {footer ? (
        <View style={[styles.footer, padding, { paddingBottom: bottomInset + 12 }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: METRICS.gap, paddingTop: METRICS.pagePadding },
  footer: {
    gap: 8,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}))
