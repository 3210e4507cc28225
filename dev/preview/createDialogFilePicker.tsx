import type { FilePicker, PickedFile, PickOptions } from '@app/services/FilePicker'
import type { SampleDescription } from '@dev/server/protocol'
import type { ReactElement } from 'react'
import type { ServerClient } from './createServerClient'
import { showSystemDialog } from './showSystemDialog'

const ACCEPTED_TYPES = { audio: 'audio/*,.caf', video: 'video/*', any: undefined }

interface PickerFieldsProps extends PickOptions {
  samples: SampleDescription[]
}

function PickerFields({ samples, kind, allowsMultiple }: PickerFieldsProps): ReactElement {
  return (
    <>
      {samples.map(({ name, description }) => (
        <label key={name}>
          <input type={allowsMultiple ? 'checkbox' : 'radio'} name="sample" value={name} />
          <span>
            {name} <small>{description}</small>
          </span>
        </label>
      ))}
      <label>
        Files from this computer
        <input
          type="file"
          name="file"
          accept={ACCEPTED_TYPES[kind]}
          multiple={allowsMultiple}
          onChange={event => event.currentTarget.form?.requestSubmit()}
        />
      </label>
    </>
  )
}

/** Offers the sample files beside the browser's file chooser. Saving downloads the file. */
export function createDialogFilePicker(server: ServerClient): FilePicker {
  async function pickFiles(title: string, options: PickOptions): Promise<PickedFile[]> {
    const samples = (await server.listSamples()).filter(
      ({ mimeType }) => options.kind === 'any' || mimeType.startsWith(options.kind),
    )
    const fields = <PickerFields samples={samples} {...options} />
    const formData = await showSystemDialog({ title, confirmLabel: 'Open', fields })
    if (!formData) return []

    const checkedSamples = samples.filter(({ name }) => formData.getAll('sample').includes(name))
    const sampleFiles = await Promise.all(checkedSamples.map(server.fetchSample))
    // A file input without a selection submits one file with an empty name.
    const chosenFiles = (formData.getAll('file') as File[]).filter(file => file.name !== '')
    return Promise.all([...chosenFiles, ...sampleFiles].map(server.uploadFile))
  }

  const savedFileNames: string[] = []
  return {
    pickFiles: options => pickFiles('Choose files', options),
    pickVideosFromPhotos: () => pickFiles('Choose videos', { kind: 'video', allowsMultiple: true }),
    async pickDirectory() {
      const title = 'Choose a folder'
      if (!(await showSystemDialog({ title, confirmLabel: 'Use Downloads' }))) return null
      return {
        listFileNames: async () => [...savedFileNames],
        async saveFile(sourceUri, fileName) {
          await server.downloadFile(sourceUri, fileName)
          savedFileNames.push(fileName)
        },
      }
    },
  }
}
