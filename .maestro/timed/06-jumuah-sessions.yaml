# On Friday three sessions, in time order, replace Dhuhr's iqamah.
# Set the device to a coming Friday at 10:00 UTC just before the run.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- runFlow: ../steps/link-mosque.yaml
- assertNotVisible:
    id: iqamah-time-Dhuhr
- assertVisible:
    id: jumuah-sessions
- assertVisible:
    text: '13?:05'
    rightOf: '12:30'
    leftOf: '13?:40'
