# After onboarding, the Clock shows six times and a running ring.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- assertVisible:
    id: prayer-time-Fajr
- assertVisible:
    id: prayer-time-Sunrise
- assertVisible:
    id: prayer-time-Dhuhr
- assertVisible:
    id: prayer-time-Asr
- assertVisible:
    id: prayer-time-Maghrib
- assertVisible:
    id: prayer-time-Isha
- assertVisible:
    id: countdown-ring
