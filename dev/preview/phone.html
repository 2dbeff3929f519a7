<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- Keeps every request local, including Firestore's connectivity probe after a failure. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' data: blob:; connect-src 'self' data: http://127.0.0.1:*"
    />
    <title>Peaberry</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Literata-SemiBold;
        src: url(/assets/assets/fonts/Literata-SemiBold.ttf);
      }
      @font-face {
        font-family: Onest-Regular;
        src: url(/assets/assets/fonts/Onest-Regular.ttf);
      }
      @font-face {
        font-family: Onest-SemiBold;
        src: url(/assets/assets/fonts/Onest-SemiBold.ttf);
      }
      :root {
        color-scheme: light dark;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* react-native-safe-area-context reads the insets from this element's padding. */
      body > div[style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
      #clock,
      #home-indicator {
        position: fixed;
        z-index: 99999;
        pointer-events: none;
      }
      #clock {
        top: 16px;
        left: 36px;
        font: 16px Onest-SemiBold;
        color: var(--system-bar-color, CanvasText);
      }
      #home-indicator {
        bottom: 8px;
        left: calc(50% - 67px);
        width: 134px;
        height: 5px;
        border-radius: 3px;
        background: var(--system-bar-color, CanvasText);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="clock" aria-hidden="true">9:41</div>
    <div id="home-indicator"></div>
    <script>
      // A browser would scroll a clipped container toward the field of a sheet that is still opening.
      const { focus: focusElement } = HTMLElement.prototype;
      HTMLElement.prototype.focus = function () {
        focusElement.call(this, { preventScroll: true });
      };
    </script>
    <script src="/dev/preview/phone.bundle?platform=web&dev=true"></script>
  </body>
</html>
