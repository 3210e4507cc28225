appId: app.soundwright
name: Convert hides the presets for FLAC and writes a FLAC file
---
- runFlow: subflows/create-sample.yaml
- runFlow:
    file: subflows/open-tool.yaml
    env:
      TOOL: Convert
- assertVisible: Quality
- takeScreenshot: convert
- tapOn: FLAC
- assertNotVisible: Quality
- runFlow: subflows/run-job.yaml
- assertVisible: 'FLAC · 0:30 · .* · Convert'
