# Opens the deep link LINK_PATH.
appId: app.peaberry
---
- openLink: peaberry://${LINK_PATH}
# iOS asks once per simulator.
- runFlow:
    when:
      platform: iOS
      visible: Open in .Peaberry.*
    commands:
      - tapOn: Open
