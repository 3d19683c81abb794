import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import { App } from '@/App'
import { watchConnectivity } from '@/services/connectivity'

maybeCompleteAuthSession()
void preventAutoHideAsync()
watchConnectivity()
registerRootComponent(App)
