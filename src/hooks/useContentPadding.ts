import { METRICS } from '@app/theme'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The horizontal padding that clears the safe area and centers content on a wide screen. */
export function useContentPadding(): { paddingHorizontal: number } {
  const { width } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  const safePadding = METRICS.pagePadding + Math.max(left, right)
  return { paddingHorizontal: Math.max(safePadding, (width - METRICS.maxContentWidth) / 2) }
}
