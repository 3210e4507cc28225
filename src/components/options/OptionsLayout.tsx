import { useListPadding } from '@app/hooks/useListPadding'
import { TOOLS } from '@app/lib/tools'
import { METRICS } from '@app/theme'
import { createContext, useRef, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type LayoutChangeEvent, type TextInput } from 'react-native'
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated'
import { Screen } from '../Screen'
import { RunFooter, type RunFooterProps } from './RunFooter'

interface OptionsScrollView {
  ref: AnimatedRef<Animated.ScrollView>
  /** The field that stays visible when the keyboard shortens the scroll view. */
  setFocusedField: (field: TextInput | null) => void
}

export const OptionsScrollContext = createContext<OptionsScrollView | null>(null)

/** The header, the scrolling options and the pinned Run button of every tool. */
export function OptionsLayout({
  children,
  ...footerProps
}: RunFooterProps & { children: ReactNode }): ReactElement {
  const padding = useListPadding()
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  const scrollOffsetRef = useRef(0)
  const contentRef = useRef<View>(null)
  const focusedFieldRef = useRef<TextInput | null>(null)

  function setFocusedField(field: TextInput | null): void {
    focusedFieldRef.current = field
  }

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (contentRef.current === null) return
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const margin = Math.min(METRICS.pagePadding, (layout.height - height) / 2)
      const y = top + height + margin - layout.height
      if (y > scrollOffsetRef.current) scrollRef.current?.scrollTo({ y })
    })
  }

  return (
    <Screen
      title={TOOLS[footerProps.request.tool].title}
      isScrollable={false}
      footer={<RunFooter {...footerProps} />}
    >
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      >
        <View ref={contentRef} collapsable={false} style={[padding, styles.content]}>
          <OptionsScrollContext value={{ ref: scrollRef, setFocusedField }}>
            {children}
          </OptionsScrollContext>
        </View>
      </Animated.ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: METRICS.gap, paddingBottom: METRICS.pagePadding },
})
