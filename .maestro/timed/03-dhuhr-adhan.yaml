# At Dhuhr the overlay appears, and the dua follows the adhan. Listen for both.
# Set the device to 2028-01-14 12:14 UTC just before the run.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- tapOn:
    id: settings-button
- tapOn:
    id: settings-page-adhan
- scrollUntilVisible:
    element:
      id: dua-switch
- tapOn:
    id: dua-switch
- tapOn:
    id: back-button
- extendedWaitUntil:
    visible:
      id: alert-overlay
    timeout: 180000
- assertVisible: .*Dhuhr.*
- extendedWaitUntil:
    visible:
      id: dua-text
    timeout: 300000
- extendedWaitUntil:
    notVisible:
      id: alert-overlay
    timeout: 60000
