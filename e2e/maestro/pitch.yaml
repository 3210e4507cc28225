appId: app.soundwright
name: Pitch previews a shift and keeps the duration
---
- runFlow: subflows/create-sample.yaml
- runFlow:
    file: subflows/open-tool.yaml
    env:
      TOOL: Pitch
- tapOn: Raise pitch
- tapOn: Preview
- assertVisible: Stop preview
- takeScreenshot: pitch
- runFlow: subflows/run-job.yaml
- assertVisible: 'MP3 · 0:30 · .* · Pitch \+1'
