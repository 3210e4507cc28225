import { createSerialQueue, type SerialQueue } from '@app/lib/serialQueue'
import { listenForBackgroundJob } from '@app/modules/jobs/backgroundListener'
import { jobsSlice } from '@app/modules/jobs/jobsSlice'
import { launchSlice } from '@app/modules/launchSlice'
import { noticesSlice } from '@app/modules/noticesSlice'
import { outputsSlice } from '@app/modules/outputs/outputsSlice'
import { listenForRecordChanges } from '@app/modules/persistence/persistenceListener'
import { createRecordStore, type RecordStore } from '@app/modules/persistence/recordStore'
import { playbackSlice } from '@app/modules/playback/playbackSlice'
import type { PlaybackSession } from '@app/modules/playback/playbackThunks'
import { settingsSlice } from '@app/modules/settingsSlice'
import { sharedFilesSlice } from '@app/modules/sharedFilesSlice'
import { sourceFilesSlice } from '@app/modules/sourceFiles/sourceFilesSlice'
import type { Services } from '@app/services/Services'
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit'

const rootReducer = combineSlices(
  jobsSlice,
  launchSlice,
  noticesSlice,
  outputsSlice,
  playbackSlice,
  settingsSlice,
  sharedFilesSlice,
  sourceFilesSlice,
)

/** The extra argument of thunks and listeners: the services, and the state that is not data. */
export interface ThunkContext extends Services {
  recordStore: RecordStore
  /** Runs jobs one at a time. */
  jobQueue: SerialQueue
  /** Orders every change to the outputs directory, so that a name cannot be taken twice. */
  outputQueue: SerialQueue
  playbackSession: PlaybackSession
}

export type RootState = ReturnType<typeof rootReducer>
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>
export type AppStore = Store<RootState> & { dispatch: AppDispatch }
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkContext>

export function createStore(services: Services): AppStore {
  const context: ThunkContext = {
    ...services,
    recordStore: createRecordStore(services.keyValueStore),
    jobQueue: createSerialQueue(),
    outputQueue: createSerialQueue(),
    playbackSession: { abortController: null, renderedFile: null },
  }
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkContext>({
    extra: context,
  })
  listenForRecordChanges(listeners.startListening)
  listenForBackgroundJob(listeners.startListening)

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk thousands of outputs on every progress event.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    // Auto-batching waits for an animation frame, which never comes in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: false }),
  })
}
