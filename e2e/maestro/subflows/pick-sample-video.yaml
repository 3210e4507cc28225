appId: app.soundwright
---
# From the system's photo picker to the app, with the newest video picked.
# These labels belong to the system, and change between its versions.
- runFlow:
    when:
      platform: iOS
    commands:
      - tapOn: 'Video, .*'
- runFlow:
    when:
      platform: Android
    commands:
      - tapOn: 'Video taken on .*'
- tapOn: 'Add( \(1\))?|Done'
