# Starts a fresh install and signs in as EMAIL with PASSWORD. Maestro grants every permission.
appId: app.peaberry
---
- launchApp:
    clearState: true
# A debug build first waits for Metro.
- extendedWaitUntil:
    visible: English
    timeout: 180000
- tapOn: English
- tapOn: Continue
- tapOn: Not now
- tapOn: Sign in
- assertVisible: Welcome back
# Index 0 is the label above the field.
- tapOn:
    text: E-mail
    index: 1
- inputText: ${EMAIL}
- pressKey: enter
- inputText: ${PASSWORD}
- pressKey: enter
- extendedWaitUntil:
    visible: Lab
    timeout: 30000
