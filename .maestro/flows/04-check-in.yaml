appId: app.peaberry
name: A rating at the venue checks in and earns the city stamp
tags:
  - smoke
---
- runFlow:
    file: ../subflows/sign-in.yaml
    env:
      EMAIL: ${DRINKER_EMAIL}
# Lantern Room in the seed.
- setLocation:
    latitude: 50.08855
    longitude: 14.41905
- runFlow:
    file: ../subflows/open-link.yaml
    env:
      LINK_PATH: venue/lantern-room
- tapOn: Check in
- tapOn: Rate your visit(,.*)?
- tapOn: 5 stars
- tapOn: Rate and check in
- extendedWaitUntil:
    visible: Prague is in your passport
    timeout: 45000
- assertVisible: Checked in at Lantern Room
- tapOn: Done
- tapOn: Back
- tapOn: Passport
- assertVisible: Prague stamp
