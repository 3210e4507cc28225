import { describeMutations } from './describeMutations'

describeMutations(96)
