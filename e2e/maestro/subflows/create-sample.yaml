appId: app.soundwright
---
# From a fresh install to Outputs, with one 30 s MP3 named "Sample".
# The sample enters through Photos because Maestro can add media there, but not to Files.
- addMedia:
    - ../../../test-results/maestro/sample.mp4
- launchApp:
    clearState: true
- tapOn: 'Extract from Video, .*'
- tapOn: Photos
- runFlow: pick-sample-video.yaml
- tapOn:
    text: Next
    enabled: true
- runFlow: run-job.yaml
- tapOn: 'Actions for .*'
- tapOn: Rename
- assertVisible: Rename file
- inputText: Sample
- pressKey: Enter
- assertVisible: Actions for Sample
