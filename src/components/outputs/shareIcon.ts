import { Platform } from 'react-native'
import type { IconName } from '../Icon'

export const SHARE_ICON: IconName = Platform.OS === 'ios' ? 'export-variant' : 'share-variant'
