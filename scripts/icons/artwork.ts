const SIZE = 1024
const BAR_WIDTH = 64
const BAR_SPACING = 104
const BAR_HEIGHTS = [170, 380, 590, 340, 470, 260, 130]
/** The waveform changes color at this bar, as audio does on its way through the app. */
const FIRST_OUTPUT_BAR_INDEX = 3
/** Android's launchers show the central 72 dp of an adaptive icon's 108. */
const ADAPTIVE_SCALE = 72 / 108

const WHITE = '#FFFFFF'
const AMBER = '#FFB454'
const LIGHT_TEAL = '#7FD2E0'

function drawBackground(topColor: string, bottomColor: string): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/>
      <stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect x="${-SIZE / 2}" y="${-SIZE / 2}" width="${SIZE}" height="${SIZE}" fill="url(#background)"/>`
}

function drawWaveform(inputColor: string, outputColor: string, scale = 1): string {
  const bars = BAR_HEIGHTS.map((height, index) => {
    const x = (index - (BAR_HEIGHTS.length - 1) / 2) * BAR_SPACING - BAR_WIDTH / 2
    const color = index < FIRST_OUTPUT_BAR_INDEX ? inputColor : outputColor
    return `<rect x="${x}" y="${-height / 2}" width="${BAR_WIDTH}" height="${height}" rx="${BAR_WIDTH / 2}" fill="${color}"/>`
  })
  return `<g transform="scale(${scale})">${bars.join('')}</g>`
}

/** The origin is at the center. */
function createSvg(...layers: string[]): string {
  const viewBox = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="${viewBox}">${layers.join('')}</svg>`
}

const tealBackground = drawBackground('#12798B', '#084652')

/** The images that app.json names, by file name. */
export const SVG_IMAGES: Record<string, string> = {
  'icon.png': createSvg(tealBackground, drawWaveform(WHITE, AMBER)),
  // iOS draws its own background behind the dark icon, and colors the tinted one by brightness.
  'icon-dark.png': createSvg(drawWaveform(LIGHT_TEAL, AMBER)),
  'icon-tinted.png': createSvg(
    drawBackground('#000000', '#000000'),
    drawWaveform(WHITE, '#B4B4B4'),
  ),
  'adaptive-background.png': createSvg(tealBackground),
  'adaptive-foreground.png': createSvg(drawWaveform(WHITE, AMBER, ADAPTIVE_SCALE)),
  'adaptive-monochrome.png': createSvg(drawWaveform(WHITE, WHITE, ADAPTIVE_SCALE)),
  'splash.png': createSvg(drawWaveform(WHITE, AMBER)),
}
