import { createThemedStyles, METRICS } from '@app/theme'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { IconName } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'

export interface HeaderAction {
  icon: IconName
  label: string
  onPress: () => void
}

export interface HeaderProps {
  title: string
  titleVariant?: 'title' | 'wordmark'
  /** Defaults to Back. */
  leftAction?: HeaderAction
  rightAction?: HeaderAction
}

export function Header({
  title,
  titleVariant = 'title',
  leftAction,
  rightAction,
}: HeaderProps): ReactElement {
  const styles = useStyles()
  const navigation = useNavigation()
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.side}>
        {leftAction ? (
          <IconButton {...leftAction} color="onHeader" size={26} />
        ) : (
          <IconButton
            icon="chevron-left"
            label="Back"
            color="onHeader"
            size={32}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Text
        role="heading"
        variant={titleVariant}
        color="onHeader"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>
        {rightAction && <IconButton {...rightAction} color="onHeader" size={26} />}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.header },
  side: { width: METRICS.touchTarget + 8, padding: 4 },
  title: { flex: 1 },
}))
