import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
  type SharePayload,
} from 'expo-sharing'
import { AppState, Linking, Platform } from 'react-native'
import type { PickedFile, ShareReceiver } from '../FilePicker'

type FilesListener = (files: PickedFile[]) => void
type ErrorListener = (error: unknown) => void

export function createDeviceShareReceiver(): ShareReceiver {
  return {
    subscribe(onFiles, onError) {
      try {
        // Copies that an earlier process received and never used.
        const directory = getReceivedDirectory()
        if (directory.exists) directory.delete()
      } catch (error) {
        onError(error)
      }
      if (Platform.OS === 'android') subscribeToIntents(onFiles, onError)
      else subscribeToFileUrls(onFiles, onError)
    },
  }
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

/** Android: expo-sharing holds the latest SEND or SEND_MULTIPLE intent until it is cleared. */
function subscribeToIntents(onFiles: FilesListener, onError: ErrorListener): void {
  let isReceiving = false

  async function receiveIntent(): Promise<void> {
    if (isReceiving) return
    isReceiving = true
    try {
      const files = await readIntentFiles()
      if (files.length > 0) onFiles(files)
    } catch (error) {
      clearSharedPayloads()
      onError(error)
    } finally {
      isReceiving = false
    }
  }

  // Every intent resumes the activity. Linking misses one that recreates it in a running process.
  AppState.addEventListener('change', state => {
    if (state === 'active') void receiveIntent()
  })
  void receiveIntent()
}

async function readIntentFiles(): Promise<PickedFile[]> {
  const payloads = getSharedPayloads()
  // Resolving a shared link would open a network connection.
  if (payloads.length === 0 || payloads.some(isLink)) return []

  const resolvedPayloads = await getResolvedSharedPayloadsAsync()
  const wasReplaced = JSON.stringify(getSharedPayloads()) !== JSON.stringify(payloads)
  if (wasReplaced) return readIntentFiles()

  // Clearing also deletes expo-sharing's copies, so they are moved first.
  const files = resolvedPayloads.flatMap(convertPayload)
  clearSharedPayloads()
  return files
}

function isLink(payload: SharePayload): boolean {
  return payload.shareType === 'url'
}

function convertPayload(payload: ResolvedSharePayload): PickedFile[] {
  if (!payload.contentUri) return []
  const copy = new File(payload.contentUri)
  // If expo-sharing's copy failed, the caller copies the original and reports why that fails.
  const hasCopy = copy.exists
  const name = payload.originalName ?? copy.name
  return [
    {
      uri: hasCopy ? moveToReceivedDirectory(copy) : payload.value,
      name,
      sizeBytes: payload.contentSize,
      mimeType: payload.contentMimeType,
      isTemporaryCopy: hasCopy,
    },
  ]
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
