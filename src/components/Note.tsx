import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { createThemedStyles, METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface NoteProps {
  text: string
  /** `plain` is a centered footnote. The others are tinted boxes, which screen readers announce. */
  tone?: 'plain' | 'warning' | 'error'
  icon?: IconName
}

const TONES = {
  plain: { color: 'secondaryText', icon: 'information-outline' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
} as const

export function Note({ text, tone = 'plain', icon = TONES[tone].icon }: NoteProps): ReactElement {
  const styles = useStyles()
  const { color } = TONES[tone]
  useAnnouncement(tone === 'plain' ? null : text)
  return (
    <View style={[styles.note, styles[tone]]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="detail" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: METRICS.cardPadding,
    paddingVertical: METRICS.gap,
    borderRadius: METRICS.controlRadius,
  },
  text: { flexShrink: 1 },
  plain: { justifyContent: 'center', paddingHorizontal: 4, paddingVertical: 8 },
  warning: { backgroundColor: colors.warningContainer },
  error: { backgroundColor: colors.errorContainer },
}))
