appId: app.soundwright
name: Merge joins two outputs
---
- runFlow: subflows/create-sample.yaml
- runFlow:
    file: subflows/open-tool.yaml
    env:
      TOOL: Speed
- tapOn: 2x
- runFlow: subflows/run-job.yaml
- tapOn: Select
- tapOn: Select all
- tapOn: Use in a tool
- tapOn: 'Merge, .*'
- tapOn:
    text: Next
    enabled: true
- assertVisible: Total 0:45
- takeScreenshot: merge
- runFlow: subflows/run-job.yaml
- assertVisible: 'MP3 · 0:45 · .* · Merge'
