appId: app.soundwright
name: About shows the LGPL
---
- launchApp:
    clearState: true
- tapOn: Settings
- takeScreenshot: settings
- scrollUntilVisible:
    element: 'Open-source licenses, .*'
- tapOn: 'Open-source licenses, .*'
- takeScreenshot: licenses
- tapOn: 'FFmpeg, .*'
- assertVisible: 'GNU LESSER GENERAL PUBLIC LICENSE.*'
