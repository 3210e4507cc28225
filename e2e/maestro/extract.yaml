appId: app.soundwright
name: Extract writes the audio of a video in Photos, and it plays
---
- runFlow: subflows/create-sample.yaml
- assertVisible: 'MP3 · 0:30 · .* · Extract'
- tapOn: Play Sample
- assertVisible: Pause Sample
- takeScreenshot: outputs
