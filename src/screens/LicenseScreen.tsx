import licenses from '@app/assets/licenses.json'
import { Card } from '@app/components/Card'
import { Screen } from '@app/components/Screen'
import { SectionHeading } from '@app/components/SectionHeading'
import { Text } from '@app/components/Text'
import type { ScreenProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { libraryIndex } = route.params
  const library = licenses.libraries[libraryIndex]
  if (!library) throw new Error(`libraryIndex (${libraryIndex}) is not in licenses.json`)
  // One Text per paragraph: iOS draws nothing for a text view that is many screens tall.
  const paragraphs = licenses.texts[library.textIndex]?.split('\n\n') ?? []
  return (
    <Screen title="License">
      <SectionHeading title={library.name} note={library.version} />
      {/* A hardware keyboard can scroll only a view that holds something focusable. */}
      <Card tabIndex={0}>
        <Text variant="strong">{library.license}</Text>
        {library.notice !== '' && <Text variant="detail">{library.notice}</Text>}
        <Text variant="detail" selectable>
          {library.url}
        </Text>
      </Card>
      <Card>
        {paragraphs.map((paragraph, index) => (
          <Text key={index} variant="detail" color="text">
            {paragraph}
          </Text>
        ))}
      </Card>
    </Screen>
  )
}
