import { METRICS } from '@app/theme'
import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useContentPadding } from './useContentPadding'

/** The content padding of a list that fills a screen down to its bottom edge. */
export function useListPadding(): ViewStyle {
  const paddingBottom = useSafeAreaInsets().bottom + METRICS.pagePadding
  return { ...useContentPadding(), paddingTop: METRICS.pagePadding, paddingBottom }
}
