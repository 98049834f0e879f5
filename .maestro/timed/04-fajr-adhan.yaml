# At Fajr the overlay stays for the whole recording. Listen for the Fajr line.
# Set the device to 2028-01-14 06:05 UTC just before the run.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- extendedWaitUntil:
    visible:
      id: alert-overlay
    timeout: 180000
- assertVisible: .*Fajr.*
- assertVisible: .*Tap anywhere to silence.*
- extendedWaitUntil:
    notVisible:
      id: alert-overlay
    timeout: 300000
