# A linked mosque adds iqamah times and the ticker.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- runFlow: ../steps/link-mosque.yaml
- assertVisible:
    id: iqamah-time-Fajr
- assertVisible:
    id: iqamah-time-Isha
- assertVisible:
    id: announcement-ticker
