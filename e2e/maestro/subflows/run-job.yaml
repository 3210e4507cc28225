appId: app.soundwright
---
# From an options screen to Outputs.
- tapOn: Run
- extendedWaitUntil:
    visible: All done
    timeout: 60000
- takeScreenshot: summary
- tapOn: View outputs
