import { describeProcessDeath } from './describeProcessDeath'

describeProcessDeath([1, 2])
