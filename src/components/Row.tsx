import { METRICS, type ColorName } from '@app/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled' | 'testID'> {
  title: string
  titleColor?: ColorName
  detail?: string
  detailColor?: ColorName
  leading?: ReactNode
  /** Defaults to a chevron in a row with `onPress`. Null shows nothing. */
  trailing?: ReactNode
  /** Makes the whole row one control, so it must hold no other. */
  onPress?: () => void
  /** Shown under the detail. */
  children?: ReactNode
}

export function Row({
  title,
  titleColor,
  detail,
  detailColor,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
  children,
  ...controlProps
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color={detailColor}>
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  )
  if (!onPress) {
    return (
      <View testID={controlProps.testID} style={styles.row}>
        {content}
      </View>
    )
  }
  return (
    <Touchable
      aria-label={detail === undefined ? title : `${title}, ${detail}`}
      {...controlProps}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: METRICS.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: METRICS.cardPadding,
  },
  body: { flex: 1, paddingVertical: 11 },
  // A 48-point target has its own padding, so it extends into the row's.
  trailing: {
    minWidth: METRICS.touchTarget,
    marginLeft: -12,
    marginRight: -12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
})
