// Writes the open-source licenses that About shows. Run `npm run generate:licenses`.
import fs from 'node:fs'
import path from 'node:path'
import { exportBundles, PROJECT_ROOT } from '../exportBundles'
import { createLicenseData } from './createLicenseData'

const OUTPUT_FILE = 'src/assets/licenses.json'

const data = createLicenseData(Object.values(exportBundles()))
fs.writeFileSync(path.join(PROJECT_ROOT, OUTPUT_FILE), `${JSON.stringify(data, null, 2)}\n`)
console.log(
  `Wrote ${data.libraries.length} libraries and ${data.texts.length} texts to ${OUTPUT_FILE}`,
)
