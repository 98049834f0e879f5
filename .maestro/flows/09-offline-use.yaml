# In airplane mode, the Clock keeps its times and shows the offline badge.
appId: app.manazil.clock
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: ../steps/complete-onboarding.yaml
- runFlow: ../steps/link-mosque.yaml
- pressKey: Home
- setAirplaneMode: enabled
# A debug build needs Metro for a cold start.
- launchApp:
    stopApp: false
- extendedWaitUntil:
    visible:
      id: offline-badge
    timeout: 30000
- assertVisible:
    id: prayer-time-Fajr
- assertVisible:
    id: hijri-date
- assertVisible:
    id: iqamah-time-Fajr
