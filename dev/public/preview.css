html {
  height: 100%;
  background: light-dark(#e6e5e1, #0e0e0f);
}

/* The transform makes the body the containing block of modals, which keeps them at phone width. */
body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* Phones draw overlay scroll indicators and no focus outline on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
