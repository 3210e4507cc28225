import { useState, type ReactElement, type ReactNode } from 'react'
import { Row } from '../Row'
import { Sheet } from '../Sheet'

interface SheetRowProps {
  title: string
  detail: string
  children: ReactNode
}

/** A row that summarizes a secondary choice, and opens `children` in a sheet to change it. */
export function SheetRow({ title, detail, children }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Row title={title} detail={detail} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  )
}
