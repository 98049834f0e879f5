# Without a stream, Listen Live is disabled.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- runFlow: ../steps/link-mosque.yaml
- tapOn:
    id: mosque-chip
- assertVisible:
    id: hub-listen-live
    enabled: false
- assertVisible: .*Not live now.*
