import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing'
import { AppState, Linking, Platform } from 'react-native'
import { loadContentResolverModule } from '../../../modules/content-resolver'
import type { PickedFile, ShareReceiver } from '../FilePicker'

type FilesListener = (files: PickedFile[]) => void
type ErrorListener = (error: unknown) => void

export function createDeviceShareReceiver(): ShareReceiver {
  return { subscribe: Platform.OS === 'android' ? subscribeToIntents : subscribeToFileUrls }
}

/** Android: expo-sharing holds the latest SEND or SEND_MULTIPLE intent until it is cleared. */
function subscribeToIntents(onFiles: FilesListener, onError: ErrorListener): void {
  async function receiveIntent(): Promise<void> {
    try {
      const files = await Promise.all(takePayloads().filter(isFilePayload).map(convertPayload))
      if (files.length > 0) onFiles(files)
    } catch (error) {
      onError(error)
    }
  }

  // Every intent resumes the activity. Linking misses one that recreates it in a running process.
  AppState.addEventListener('change', state => {
    if (state === 'active') void receiveIntent()
  })
  void receiveIntent()
}

/**
 * getResolvedSharedPayloadsAsync is avoided: it copies every file before it returns, with no
 * progress or storage check, and it fetches a shared link.
 */
function takePayloads(): SharePayload[] {
  try {
    return getSharedPayloads()
  } finally {
    clearSharedPayloads()
  }
}

function isFilePayload({ shareType }: SharePayload): boolean {
  return shareType !== 'url' && shareType !== 'text'
}

/** The sender's grant lasts as long as the activity, so the import can copy the original later. */
async function convertPayload({ value: uri, mimeType }: SharePayload): Promise<PickedFile> {
  const { name, sizeBytes } = await loadContentResolverModule().describeFile(uri)
  return {
    uri,
    name: name ?? Paths.basename(uri),
    sizeBytes,
    mimeType: mimeType ?? null,
    isTemporaryCopy: false,
  }
}

/** iOS: a file of a type in CFBundleDocumentTypes arrives as a `file://` URL. */
function subscribeToFileUrls(onFiles: FilesListener, onError: ErrorListener): void {
  function receiveUrl(url: string | null): void {
    if (!url?.startsWith('file://')) return
    try {
      onFiles([convertFileUrl(url)])
    } catch (error) {
      onError(error)
    }
  }

  try {
    // Copies that an earlier process received and never used.
    const directory = getReceivedDirectory()
    if (directory.exists) directory.delete()
  } catch (error) {
    onError(error)
  }
  Linking.addEventListener('url', ({ url }) => receiveUrl(url))
  Linking.getInitialURL().then(receiveUrl, onError)
}

function convertFileUrl(url: string): PickedFile {
  const file = new File(url)
  const { name, size, type } = file
  // Only a file in the app's Inbox is known to be a copy. iCloud would back it up there.
  const inboxUri = `${Paths.document.uri}Inbox/`
  const isCopy = resolvePrivateLink(url).startsWith(resolvePrivateLink(inboxUri))
  return {
    uri: isCopy ? moveToReceivedDirectory(file) : url,
    name,
    sizeBytes: size,
    mimeType: type || null,
    isTemporaryCopy: isCopy,
  }
}

/** `/var` is a symbolic link to `/private/var`, and iOS reports both spellings. */
function resolvePrivateLink(uri: string): string {
  return uri.replace('file:///var/', 'file:///private/var/')
}

function getReceivedDirectory(): Directory {
  return new Directory(Paths.cache, 'received')
}

/** Moves a copy that the system made for this app into the cache, and returns its new URI. */
function moveToReceivedDirectory(copy: File): string {
  const directory = getReceivedDirectory()
  directory.create({ idempotent: true })
  const target = new File(directory, randomUUID())
  copy.moveSync(target)
  return target.uri
}
