import { launchApp } from '@app/modules/launch'
import { createStore } from '@app/store'
import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular'
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold'
import { Vollkorn_500Medium } from '@expo-google-fonts/vollkorn/500Medium'
import { Vollkorn_900Black } from '@expo-google-fonts/vollkorn/900Black'
import { registerRootComponent } from 'expo'
import { loadAsync } from 'expo-font'
import { App } from '../App'
import { createPreviewServices } from './preview/createPreviewServices'

/** A phone build embeds these natively, under the same names. */
const FONTS = {
  'Lato-Regular': Lato_400Regular,
  'Lato-Bold': Lato_700Bold,
  'Vollkorn-Medium': Vollkorn_500Medium,
  'Vollkorn-Black': Vollkorn_900Black,
}

async function startPreview(): Promise<void> {
  // A static export is served by the preview server itself, so it needs no address.
  const serverUrl = process.env.EXPO_PUBLIC_PREVIEW_SERVER_URL ?? window.location.origin
  const [services] = await Promise.all([createPreviewServices(serverUrl), loadAsync(FONTS)])
  const store = createStore(services)
  void store.dispatch(launchApp())
  registerRootComponent(() => <App store={store} services={services} />)
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview could not start: ${String(error)}`
})
