# Unlinking removes the iqamah times, the ticker and the way to the Hub, also after a restart.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- runFlow: ../steps/link-mosque.yaml
- tapOn:
    id: settings-button
- tapOn:
    id: settings-page-mosque
- scrollUntilVisible:
    element:
      id: mosque-unlink
- tapOn:
    id: mosque-unlink
- tapOn:
    id: dialog-confirm
- assertVisible:
    id: mosque-find
- launchApp
- extendedWaitUntil:
    visible:
      id: current-time
    timeout: 60000
- assertNotVisible:
    id: iqamah-time-Fajr
- assertNotVisible:
    id: announcement-ticker
- assertNotVisible:
    id: mosque-chip
