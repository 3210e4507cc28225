appId: app.soundwright
---
# From Outputs to the options screen of TOOL, with "Sample" as the source.
- tapOn: Actions for Sample
- tapOn: Use in another tool
- scrollUntilVisible:
    element: '${TOOL}, .*'
- tapOn: '${TOOL}, .*'
- tapOn:
    text: Next
    enabled: true
