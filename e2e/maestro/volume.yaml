appId: app.soundwright
name: Volume normalizes a file
---
- runFlow: subflows/create-sample.yaml
- runFlow:
    file: subflows/open-tool.yaml
    env:
      TOOL: Volume
- tapOn: Normalize
- assertVisible: '-0.1 dBFS peak, per file'
- takeScreenshot: volume
- runFlow: subflows/run-job.yaml
- assertVisible: 'MP3 · 0:30 · .* · Normalize'
