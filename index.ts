import { launchApp } from '@app/modules/launch'
import { createDeviceServices } from '@app/services/device/createDeviceServices'
import { createStore } from '@app/store'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from './App'

// These live outside React because Android can remount the UI while a job is running.
const services = createDeviceServices()
const store = createStore(services)
void store.dispatch(launchApp())

// The splash screen hides itself when App draws its first view.
registerRootComponent(() => createElement(App, { store, services }))
