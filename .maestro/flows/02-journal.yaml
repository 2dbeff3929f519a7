appId: app.peaberry
name: A logged brew starts a streak and survives a restart
tags:
  - smoke
---
- runFlow:
    file: ../subflows/sign-in.yaml
    env:
      EMAIL: ${DRINKER_EMAIL}
- tapOn: Brew
- tapOn: Log a brew
- tapOn: 4 stars
- scrollUntilVisible:
    element: .*What did you taste.*
    centerElement: true
- tapOn: .*What did you taste.*
- inputText: Sweet and clean
# The keyboard is still open, so this also checks that it does not cover the button.
- tapOn: Save
- assertVisible: 1-day streak.*
- launchApp
- extendedWaitUntil:
    visible: Brew
    timeout: 60000
- tapOn: Brew
- assertVisible: 1-day streak.*
- tapOn: Journal(,.*)?
- assertVisible: .*Sweet and clean.*
- tapOn: Back
- tapOn: What worked(,.*)?
- assertVisible: Your best cup.*
