# The alerts come 10, 5 and 1 minutes before iftar. Watch the pulse get faster.
# Set the device to 2028-02-10 16:57 UTC just before the run.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- extendedWaitUntil:
    visible:
      id: ramadan-alert-T10
    timeout: 180000
- assertVisible:
    id: border-glow
- extendedWaitUntil:
    visible:
      id: ramadan-alert-T5
    timeout: 330000
- assertVisible:
    id: border-glow
- extendedWaitUntil:
    visible:
      id: ramadan-alert-T1
    timeout: 270000
- assertVisible:
    id: border-glow
