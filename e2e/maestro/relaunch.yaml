appId: app.soundwright
name: An output survives a relaunch
---
- runFlow: subflows/create-sample.yaml
- launchApp
- scrollUntilVisible:
    element: Play Sample
- takeScreenshot: home
