# An offset of +1 advances the hijri date by one day.
appId: app.manazil.clock
---
- runFlow: ../steps/complete-onboarding.yaml
- copyTextFrom:
    id: hijri-date
- evalScript: ${output.dayBefore = parseInt(maestro.copiedText)}
- tapOn:
    id: settings-button
- tapOn:
    id: settings-page-hijri
- scrollUntilVisible:
    element:
      id: hijri-offset-increase
- tapOn:
    id: hijri-offset-increase
- tapOn:
    id: back-button
- copyTextFrom:
    id: hijri-date
- evalScript: ${output.dayAfter = parseInt(maestro.copiedText)}
- assertTrue: ${output.dayAfter == output.dayBefore + 1 || (output.dayBefore >= 29 && output.dayAfter == 1)}
