appId: app.soundwright
name: Compress estimates the size and writes an M4A file
---
- runFlow: subflows/create-sample.yaml
- runFlow:
    file: subflows/open-tool.yaml
    env:
      TOOL: Compress
- tapOn: 'Speech, Mono'
- assertVisible: 'Estimated size: 0.18 MB.*'
- takeScreenshot: compress
- runFlow: subflows/run-job.yaml
- assertVisible: 'M4A · 0:30 · .* · Compress Speech'
