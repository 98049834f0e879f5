# Links a sample mosque of `npm run dev`: three Jumu'ah sessions and no live stream.
appId: app.manazil.clock
---
- tapOn:
    id: settings-button
- tapOn:
    id: settings-page-mosque
- tapOn:
    id: mosque-find
- tapOn:
    id: mosque-search-field
- inputText: Masjid an-Nur
- tapOn:
    id: mosque-result-masjid-an-nur
- tapOn:
    id: mosque-link
- assertVisible:
    id: mosque-chip
