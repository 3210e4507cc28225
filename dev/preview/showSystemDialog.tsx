import type { ReactElement, ReactNode } from 'react'
import { createRoot } from 'react-dom/client'

const STYLES = `
  .system-dialog { box-sizing: border-box; width: min(360px, 100vw - 32px); padding: 20px;
    border: 0; border-radius: 14px; color-scheme: light dark; font: 16px system-ui, sans-serif }
  .system-dialog::backdrop { background: #0008 }
  .system-dialog h2 { margin: 0; font-size: 20px }
  .system-dialog small { display: block; margin-top: 2px; opacity: 0.75 }
  .system-dialog label { display: flex; align-items: center; gap: 12px; min-height: 52px }
  .system-dialog label:has([type=file]) { display: grid; gap: 8px; margin-top: 12px }
  .system-dialog footer { display: flex; justify-content: end; gap: 8px; margin-top: 20px }
  .system-dialog button { min-height: 44px; padding: 0 18px; font: inherit }`

interface SystemDialogOptions {
  title: string
  confirmLabel: string
  fields?: ReactNode
}

interface SystemDialogProps extends SystemDialogOptions {
  onClose: (formData: FormData | null) => void
}

function SystemDialog({ title, confirmLabel, fields, onClose }: SystemDialogProps): ReactElement {
  return (
    <dialog
      className="system-dialog"
      aria-label={title}
      ref={dialog => dialog?.showModal()}
      onClose={() => onClose(null)}
    >
      <style>{STYLES}</style>
      <form action={onClose}>
        <h2>{title}</h2>
        <small>On a phone, the system shows its own picker here.</small>
        {fields}
        <footer>
          <button type="button" onClick={() => onClose(null)}>
            Cancel
          </button>
          <button type="submit">{confirmLabel}</button>
        </footer>
      </form>
    </dialog>
  )
}

/** Shows a form above the app. Resolves with its values, or with null when it is dismissed. */
export async function showSystemDialog(options: SystemDialogOptions): Promise<FormData | null> {
  const container = document.body.appendChild(document.createElement('div'))
  const root = createRoot(container)
  const formData = await new Promise<FormData | null>(resolve => {
    root.render(<SystemDialog {...options} onClose={resolve} />)
  })
  root.unmount()
  container.remove()
  return formData
}
