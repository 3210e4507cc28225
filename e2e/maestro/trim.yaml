appId: app.soundwright
name: Trim keeps the typed section
---
- runFlow: subflows/create-sample.yaml
- runFlow:
    file: subflows/open-tool.yaml
    env:
      TOOL: Trim
- tapOn: Start
- inputText: '10'
- pressKey: Enter
- tapOn: End
- inputText: '20'
- pressKey: Enter
- tapOn: Play selection
- assertVisible: Pause selection
- takeScreenshot: trim
- runFlow: subflows/run-job.yaml
- assertVisible: 'MP3 · 0:10 · .* · Trim'
