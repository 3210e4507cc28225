import { describeProcessDeath } from '@test/engine/job/describeProcessDeath'

describeProcessDeath(Array.from({ length: 50 }, (_, index) => index + 1))
