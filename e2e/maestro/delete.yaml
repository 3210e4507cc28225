appId: app.soundwright
name: Deleting the only output shows the empty state
---
- runFlow: subflows/create-sample.yaml
- tapOn: Actions for Sample
- takeScreenshot: output-actions
- tapOn: Delete
- assertVisible: 'Delete this file\?'
- tapOn: Delete
- assertVisible: No files yet — pick a tool to start.
- takeScreenshot: outputs-empty
