import { createThemedStyles, useAppTheme } from '@app/theme'
import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const VERBS = { idle: 'Play', loading: 'Stop loading', playing: 'Pause' }

interface PlayButtonProps {
  state: keyof typeof VERBS
  /** Completes the label: "Play selection", "Pause selection". */
  subject: string
  onPress: () => void
  /** A large button is a screen's main control, and is always filled. */
  isLarge?: boolean
  disabled?: boolean
}

export function PlayButton({
  state,
  subject,
  onPress,
  isLarge = false,
  disabled,
}: PlayButtonProps): ReactElement {
  const styles = useStyles()
  const { colors } = useAppTheme()
  const isFilled = isLarge || state !== 'idle'
  return (
    <Touchable
      aria-label={`${VERBS[state]} ${subject}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, isLarge && styles.largeCircle, isFilled && styles.filledCircle]}>
        {state === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon
            name={state === 'playing' ? 'pause' : 'play'}
            size={isLarge ? 30 : 24}
            color={isFilled ? 'onPrimary' : 'primary'}
          />
        )}
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  // The margin aligns the circle, not the larger touch target, with its neighbors.
  target: { alignItems: 'center', justifyContent: 'center', padding: 4, margin: -4 },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.control,
  },
  largeCircle: { width: 56, height: 56 },
  filledCircle: { backgroundColor: colors.primary },
}))
