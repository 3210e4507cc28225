import licenses from '@app/assets/licenses.json'
import { RowGroupCell } from '@app/components/Card'
import { Row } from '@app/components/Row'
import { Screen } from '@app/components/Screen'
import { useListPadding } from '@app/hooks/useListPadding'
import type { ScreenProps } from '@app/navigation/routes'
import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { libraries } = licenses
  const padding = useListPadding()
  return (
    <Screen title="Licenses" isScrollable={false}>
      <FlashList
        data={libraries}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        contentContainerStyle={padding}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === libraries.length - 1}>
            <Row
              title={item.name}
              detail={[item.version, item.license].filter(Boolean).join(' · ')}
              onPress={() => navigation.navigate('License', { libraryIndex: index })}
            />
          </RowGroupCell>
        )}
      />
    </Screen>
  )
}
