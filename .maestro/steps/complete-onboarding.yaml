# From a fresh install to the Clock: location denied, Birmingham, MWL and no mosque.
appId: app.manazil.clock
---
- launchApp:
    clearState: true
    permissions:
      location: deny
      notifications: allow
- extendedWaitUntil:
    visible:
      id: onboarding-screen
    timeout: 60000
- tapOn:
    id: use-device-location
- tapOn:
    text: Don.t allow|Deny
    optional: true
- assertVisible:
    id: location-failure
- tapOn:
    id: city-search
- inputText: birmingham uk
- tapOn:
    id: city-result-0
- tapOn:
    id: place-submit
- tapOn:
    id: asr-school-STANDARD
- scrollUntilVisible:
    element:
      id: method-MWL
- tapOn:
    id: method-MWL
- tapOn:
    id: method-submit
- tapOn:
    id: onboarding-skip
- assertVisible:
    id: current-time
