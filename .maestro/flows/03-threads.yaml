appId: app.peaberry
name: A drinker asks in a venue's thread, and its owner replies
tags:
  - smoke
env:
  QUESTION: Do you have decaf today
  ANSWER: Yes we do until noon
---
- runFlow:
    file: ../subflows/sign-in.yaml
    env:
      EMAIL: ${DRINKER_EMAIL}
- runFlow:
    file: ../subflows/open-link.yaml
    env:
      LINK_PATH: venue/lantern-room/thread
- tapOn: Ask or share something.*
- inputText: ${QUESTION}
- tapOn: Send
- tapOn: Agree and post
- assertVisible: You
- assertNotVisible: Sending
- runFlow:
    file: ../subflows/sign-in.yaml
    env:
      EMAIL: ${OWNER_EMAIL}
- runFlow:
    file: ../subflows/open-link.yaml
    env:
      LINK_PATH: venue/lantern-room/thread
- tapOn:
    text: Reply
    below: ${QUESTION}
- assertVisible: Replying to .*
- inputText: ${ANSWER}
- tapOn: Send
- assertVisible:
    text: Owner
    below: ${QUESTION}
- assertVisible: ${ANSWER}
- assertNotVisible: Sending
