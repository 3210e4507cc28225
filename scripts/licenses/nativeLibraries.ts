import fs from 'node:fs'
import path from 'node:path'
import { PROJECT_ROOT } from '../exportBundles'
import { readStandardText, type Library } from './Library'
import { splitLicenseFile } from './licenseText'

const SOURCES_FILE = 'modules/audio-engine/ffmpeg/sources.txt'
const META_NOTICE = 'Copyright (c) Meta Platforms, Inc. and affiliates.'

function readProjectFile(file: string): string {
  return fs.readFileSync(path.join(PROJECT_ROOT, file), 'utf8')
}

/** The pinned archive that the phone's build compiles. The LGPL requires pointing to its source. */
function readArchive(archiveName: string): { version: string; url: string } {
  const pattern = new RegExp(`^${archiveName} \\S+ (\\S+-([\\d.]+)\\.tar\\.\\w+)$`, 'm')
  const [, url, version] = pattern.exec(readProjectFile(SOURCES_FILE)) ?? []
  if (!url || !version) throw new Error(`${SOURCES_FILE} has no archive named "${archiveName}"`)
  return { version, url }
}

export function listAudioLibraries(): Library[] {
  const lgplText = readStandardText('LGPL-2.1')
  const xiphTerms = { license: 'BSD-3-Clause', text: readStandardText('Xiph-BSD-3-Clause') }
  return [
    {
      name: 'FFmpeg',
      ...readArchive('ffmpeg'),
      license: 'LGPL-2.1-or-later',
      notice:
        'Copyright (c) the FFmpeg developers\n' +
        'This software is based in part on the work of the Independent JPEG Group.',
      text: lgplText,
    },
    {
      name: 'LAME',
      ...readArchive('lame'),
      license: 'LGPL-2.0-or-later',
      notice:
        'Copyright (c) the LAME developers, www.mp3dev.org\nUsed under version 2.1 of the LGPL.',
      text: lgplText,
    },
    {
      name: 'libogg',
      ...readArchive('libogg'),
      ...xiphTerms,
      notice: 'Copyright (c) 2002, Xiph.org Foundation',
    },
    {
      name: 'libvorbis',
      ...readArchive('libvorbis'),
      ...xiphTerms,
      notice: 'Copyright (c) 2002-2020 Xiph.org Foundation',
    },
  ]
}

function createApacheLibrary(name: string, url: string): Library {
  const text = readStandardText('Apache-2.0')
  return { name, version: '', license: 'Apache-2.0', url, notice: '', text }
}

function createMetaLibrary(name: string, url: string): Library {
  const text = readStandardText('MIT')
  return { name, version: '', license: 'MIT', url, notice: META_NOTICE, text }
}

function readGoogleFont(name: string): Library {
  const licenseFile = `node_modules/@expo-google-fonts/${name.toLowerCase()}/LICENSE_FONT`
  return {
    name,
    version: '',
    license: 'OFL-1.1',
    url: `https://fonts.google.com/specimen/${name}`,
    ...splitLicenseFile(readProjectFile(licenseFile)),
  }
}

export function listFonts(): Library[] {
  return [
    readGoogleFont('Lato'),
    readGoogleFont('Vollkorn'),
    createApacheLibrary('Material Design Icons', 'https://pictogrammers.com/library/mdi/'),
  ]
}

/** The main libraries that React Native and Expo add through Gradle and CocoaPods. */
export function listRuntimeLibraries(): Library[] {
  return [
    createApacheLibrary('AndroidX and Media3', 'https://developer.android.com/jetpack/androidx'),
    createApacheLibrary('Folly', 'https://github.com/facebook/folly'),
    createApacheLibrary('Kotlin', 'https://kotlinlang.org'),
    createApacheLibrary('OkHttp', 'https://square.github.io/okhttp/'),
    createMetaLibrary('Fresco', 'https://github.com/facebook/fresco'),
    createMetaLibrary('Hermes', 'https://github.com/facebook/hermes'),
  ]
}
