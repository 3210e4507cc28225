import { METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { Row } from './Row'
import { TouchArea } from './Touchable'

interface SwitchRowProps {
  title: string
  detail?: string
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <TouchArea onPress={() => onChange(!value)}>
      <Row
        title={title}
        detail={detail}
        trailing={
          <View style={styles.switch}>
            {/* React Native's Switch does not map aria-label. */}
            <Switch accessibilityLabel={title} value={value} onValueChange={onChange} />
          </View>
        }
      />
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: METRICS.cardPadding },
})
