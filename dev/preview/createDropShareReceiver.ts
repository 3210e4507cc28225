import type { ShareReceiver } from '@app/services/FilePicker'
import type { ServerClient } from './createServerClient'

/** Files dropped on the page stand in for files that another app shares. */
export function createDropShareReceiver(server: ServerClient): ShareReceiver {
  return {
    subscribe(onFiles, onError) {
      window.addEventListener('dragover', event => event.preventDefault())
      window.addEventListener('drop', event => {
        const files = Array.from(event.dataTransfer?.files ?? [])
        if (files.length === 0) return
        event.preventDefault()
        Promise.all(files.map(server.uploadFile)).then(onFiles, onError)
      })
    },
  }
}
