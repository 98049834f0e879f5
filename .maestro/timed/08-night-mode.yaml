# Watch the screen dim under the stars, then return to full brightness for the adhan.
# Set the device to 2028-01-14 06:04 UTC just before the run.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- tapOn:
    id: settings-button
- tapOn:
    id: settings-page-display
- scrollUntilVisible:
    element:
      id: night-mode-switch
- tapOn:
    id: night-mode-switch
- tapOn:
    id: back-button
- assertVisible:
    id: current-time
- extendedWaitUntil:
    visible:
      id: alert-overlay
    timeout: 240000
