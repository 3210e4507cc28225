import type { Bundle } from '../exportBundles'
import type { Library } from './Library'
import { listAudioLibraries, listFonts, listRuntimeLibraries } from './nativeLibraries'
import { listNpmLibraries } from './npmLibraries'

/** The contents of src/assets/licenses.json. Libraries with identical terms share one text. */
export interface LicenseData {
  libraries: (Omit<Library, 'text'> & { textIndex: number })[]
  texts: string[]
}

export function createLicenseData(bundles: Bundle[]): LicenseData {
  const libraries = [
    ...listAudioLibraries(),
    ...listFonts(),
    ...listRuntimeLibraries(),
    ...listNpmLibraries(bundles.flatMap(bundle => bundle.sourcePaths)),
  ]
  const texts = [...new Set(libraries.map(library => library.text))]
  return {
    libraries: libraries.map(({ name, version, license, url, notice, text }) => ({
      name,
      version,
      license,
      url,
      notice,
      textIndex: texts.indexOf(text),
    })),
    texts,
  }
}
