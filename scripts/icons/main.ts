// Renders the app icons and the splash image. Run `npm run generate:icons`.
import { Resvg } from '@resvg/resvg-js'
import fs from 'node:fs'
import path from 'node:path'
import { SVG_IMAGES } from './artwork'

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets/icons')

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const [fileName, svg] of Object.entries(SVG_IMAGES)) {
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render()
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng())
}
