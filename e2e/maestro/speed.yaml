appId: app.soundwright
name: Speed 2x halves the duration
---
- runFlow: subflows/create-sample.yaml
- runFlow:
    file: subflows/open-tool.yaml
    env:
      TOOL: Speed
- tapOn: 2x
- takeScreenshot: speed
- runFlow: subflows/run-job.yaml
- assertVisible: 'MP3 · 0:15 · .* · Speed 2x'
