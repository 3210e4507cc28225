import type { AppDirectory } from '@app/services/FileStore'
import { expect, type Locator, type Page } from '@playwright/test'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { WORKSPACE_DIRECTORY } from './environment'

type Role = Parameters<Page['getByRole']>[0]
type Name = string | RegExp

/** A control's label is its title, or its title, a comma and its detail. */
function createLabelPattern(title: Name): RegExp {
  if (title instanceof RegExp) return title
  return new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`)
}

/** Operates the preview by touch, and finds controls by the labels that a screen reader speaks. */
export class AppDriver {
  /** Stands in for the app's directories on a phone. */
  readonly containerDirectory: string

  constructor(
    readonly page: Page,
    private readonly workspaceId: string,
  ) {
    this.containerDirectory = path.join(WORKSPACE_DIRECTORY, 'devices', workspaceId)
  }

  /** A second launch ends the running operations, as the system does when it kills the app. */
  async launch(): Promise<void> {
    await this.page.addInitScript(
      workspaceId => localStorage.setItem('previewWorkspaceId', workspaceId),
      this.workspaceId,
    )
    await this.page.goto('/')
    await this.waitForText('Recent outputs')
  }

  getControl(role: Role, title: Name): Locator {
    return this.page.getByRole(role, { name: createLabelPattern(title) })
  }

  /** Screens beneath the current one keep their text, so only visible matches count. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  async waitForText(text: Name): Promise<void> {
    await expect(this.getText(text).first()).toBeVisible()
  }

  async tapButton(title: Name): Promise<void> {
    await this.getControl('button', title).tap()
  }

  async selectOption(title: Name): Promise<void> {
    await this.getControl('radio', title).tap()
  }

  async typeValue(label: string, text: string): Promise<void> {
    const field = this.getControl('textbox', label)
    await field.fill(text)
    await field.press('Enter')
  }

  async closeSheet(): Promise<void> {
    await this.tapButton('Close')
    await expect(this.page.locator('[role=dialog]')).toHaveCount(0)
  }

  /** Answers the system picker with absolute paths, or with names of the preview's samples. */
  async pickFiles(files: string[]): Promise<void> {
    const picker = this.page.locator('dialog')
    if (files.every(file => path.isAbsolute(file))) {
      await picker.getByLabel('Files from this computer').setInputFiles(files)
      return
    }
    for (const name of files) await picker.getByLabel(name).check()
    await picker.getByRole('button', { name: 'Open' }).tap()
  }

  /** On the File Picker. A tap on the button does nothing while it is busy with earlier files. */
  async addFiles(files: string[]): Promise<void> {
    await expect(this.getControl('button', 'Add files')).toHaveAttribute('aria-busy', 'false')
    await this.tapButton('Add files')
    await this.pickFiles(files)
  }

  async cancelPicker(): Promise<void> {
    await this.page.locator('dialog').getByRole('button', { name: 'Cancel' }).tap()
  }

  async pickDirectory(): Promise<void> {
    await this.page.locator('dialog').getByRole('button', { name: 'Use Downloads' }).tap()
  }

  async returnHome(): Promise<void> {
    do {
      const backButton = (await this.getControl('button', 'Back').elementHandle())!
      await backButton.tap()
      await backButton.waitForElementState('hidden')
    } while (!(await this.getText('Recent outputs').isVisible()))
  }

  /** From Home to the tool's File Picker, with `files` picked. */
  async openTool(toolTitle: string, files: string[]): Promise<void> {
    await this.tapButton(toolTitle)
    if (toolTitle === 'Extract from Video') await this.tapButton('Files')
    await this.pickFiles(files)
  }

  async openOptions(toolTitle: string, files: string[]): Promise<void> {
    await this.openTool(toolTitle, files)
    await this.tapButton('Next')
    await expect(this.getControl('button', 'Run')).toBeVisible()
  }

  /** Taps Run and waits for the summary. */
  async runJob(): Promise<void> {
    await this.tapButton('Run')
    await expect(this.getControl('button', 'Done')).toBeVisible()
  }

  /** Files dropped on the preview stand in for files that another app shares. */
  async shareFilesWithApp(filePaths: string[]): Promise<void> {
    const files = filePaths.map(filePath => ({
      name: path.basename(filePath),
      base64: readFileSync(filePath, 'base64'),
    }))
    await this.page.evaluate(encodedFiles => {
      const dataTransfer = new DataTransfer()
      for (const { name, base64 } of encodedFiles) {
        const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0))
        dataTransfer.items.add(new File([bytes], name))
      }
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }))
    }, files)
  }

  listFileNames(directory: AppDirectory): string[] {
    const directoryPath = path.join(this.containerDirectory, directory)
    return existsSync(directoryPath) ? readdirSync(directoryPath).sort() : []
  }

  getOutputPath(fileName: string): string {
    return path.join(this.containerDirectory, 'outputs', fileName)
  }

  /** The state of each stored job. */
  readJobStates(): Promise<string[]> {
    return this.page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('soundwright:job:'))
        .map(([, value]) => JSON.parse(value).record.state),
    )
  }

  /** The position of the preview's player in its current file. */
  getPlayerPositionMs(): Promise<number> {
    return this.page
      .locator('audio')
      .evaluate((player: HTMLAudioElement) => player.currentTime * 1000)
  }

  /** The path of the file in the preview's player, or null. */
  async getPlayerFilePath(): Promise<string | null> {
    const url = await this.page.locator('audio').getAttribute('src')
    return url && fileURLToPath(new URL(url).searchParams.get('uri')!)
  }
}
