# A change from MWL to ISNA changes Fajr and Isha.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- copyTextFrom:
    id: prayer-time-Fajr
- evalScript: ${output.mwlFajr = maestro.copiedText}
- copyTextFrom:
    id: prayer-time-Isha
- evalScript: ${output.mwlIsha = maestro.copiedText}
- tapOn:
    id: settings-button
- tapOn:
    id: settings-page-location
- scrollUntilVisible:
    element:
      id: method
- tapOn:
    id: method
- scrollUntilVisible:
    element:
      id: method-ISNA
- tapOn:
    id: method-ISNA
- tapOn:
    id: back-button
- copyTextFrom:
    id: prayer-time-Fajr
- assertTrue: ${maestro.copiedText != output.mwlFajr}
- copyTextFrom:
    id: prayer-time-Isha
- assertTrue: ${maestro.copiedText != output.mwlIsha}
