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
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}
input,
textarea {
  outline: none;
}

/* Gives react-native-web's switch (track, thumb, input) the size and shape of the iOS control. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(+ div + input[role='switch']) {
  height: 100% !important;
  border-radius: 16px !important;
}
div:has(+ input[role='switch']) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  /* react-native-web ignores thumbColor while a switch is on. */
  background-color: #fffcf6 !important;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%) !important;
}
div:has(+ input[role='switch']:checked) {
  margin-left: -29px !important;
}

/* A covered screen keeps its layout, as on a phone. Otherwise FlashList measures empty rows and
   mounts more until React stops it. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* expo-camera mirrors a webcam's live view, which makes a card unreadable. */
video {
  transform: none !important;
}

/* The stand-in for the system alert. */
.alert-backdrop {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 35%);
  color-scheme: light dark;
}
.alert {
  box-sizing: border-box;
  width: 290px;
  max-height: 90%;
  overflow: auto;
  padding-top: 20px;
  border-radius: 18px;
  background: light-dark(#fffcf6, #2d333c);
  color: light-dark(#2b3d50, #ece7dd);
  font:
    14px/19px Inter_400Regular,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}
.alert h2 {
  margin: 0 18px 6px;
  font:
    17px/22px Inter_600SemiBold,
    sans-serif;
}
.alert p {
  margin: 0 18px 18px;
  white-space: pre-line;
}
.alert button {
  display: block;
  width: 100%;
  min-height: 46px;
  border: 0;
  border-top: 1px solid light-dark(#e2dacb, #454d59);
  background: none;
  color: inherit;
  font:
    16px Inter_500Medium,
    sans-serif;
  cursor: pointer;
}
.alert button.destructive {
  color: light-dark(#b3261e, #f2b8b5);
}
