appId: app.peaberry
name: A taste profile ranks the beans, and a rating refines it
tags:
  - smoke
---
- runFlow:
    file: ../subflows/sign-in.yaml
    env:
      EMAIL: ${DRINKER_EMAIL}
- runFlow:
    file: ../subflows/open-link.yaml
    env:
      LINK_PATH: questionnaire
- tapOn: Balanced(,.*)?
- tapOn: Next
- tapOn: Smooth(,.*)?
- tapOn: Next
- tapOn: Gently sweet(,.*)?
- tapOn: Next
- tapOn: Light roast(,.*)?
- tapOn: Next
- tapOn: V60
- tapOn: Next
- tapOn: See my matches
- assertVisible: Your top matches
- tapOn: See all matches
- assertVisible: Your best match.*
- runFlow:
    file: ../subflows/open-link.yaml
    env:
      LINK_PATH: bean/guji-hambela
- scrollUntilVisible:
    element: 5 stars
    centerElement: true
- tapOn: 5 stars
- scrollUntilVisible:
    element: .* beans moved up your list
- tapOn: Back
- assertVisible: .*refined by 1 rating
